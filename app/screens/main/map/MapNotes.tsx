import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCatalogue } from '../../../api/catalogue';
import { isUnreachable } from '../../../api/errors';
import type { MapSide } from '../../../api/map';
import { ErrorNotice, Notice, Text } from '../../../components/controls';
import { radius, space, useTheme } from '../../../theme';
import type { MapPins } from './useMapPins';

interface Props extends Omit<MapPins, 'pins'> {
  side: MapSide;
}

/** The legend, and whatever there is to say about the pins, over the top of the map. */
export default function MapNotes({
  side,
  loading,
  isEmpty,
  hasPinsInView,
  error,
  retry,
}: Props): ReactElement {
  const { t } = useTranslation(['places', 'common']);
  const { colors } = useTheme();
  const { catalogue, typeName, typeColor } = useCatalogue();
  const paper = { backgroundColor: colors.page };

  function remark(): string | null {
    if (loading) return t('tab.loading');
    if (isEmpty && !error)
      return t(side === 'own' ? 'tab.emptyOwn' : 'tab.empty');
    return side === 'public' ? t('tab.rounded') : null;
  }

  return (
    <View style={styles.notes}>
      <View style={[styles.legend, paper, { borderColor: colors.hairline }]}>
        <View role="list" aria-label={t('tab.legend')} style={styles.keys}>
          {catalogue.types.map(({ id }) => (
            <View key={id} role="listitem" style={styles.key}>
              <View style={[styles.dot, { backgroundColor: typeColor(id) }]} />
              <Text variant="caption">{typeName(id)}</Text>
            </View>
          ))}
        </View>
        {remark() !== null && (
          <Text role="status" variant="caption" tone="muted">
            {remark()}
          </Text>
        )}
      </View>
      {error && (
        <View style={[styles.failure, paper]}>
          {isUnreachable(error) ? (
            <Notice
              tone="warning"
              icon="wifi"
              message={t(hasPinsInView ? 'tab.offline' : 'tab.offlineNoPins')}
              action={{ label: t('common:retry'), onPress: retry }}
            />
          ) : (
            <ErrorNotice error={error} onRetry={retry} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: {
    position: 'absolute',
    top: space.inner,
    left: space.gutter,
    right: space.gutter,
    gap: space.inner,
    pointerEvents: 'box-none',
  },
  legend: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.gutter,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.row,
  },
  keys: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.gutter },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  failure: { borderRadius: radius.row },
});
