import { formatCoordinates } from '@pestwatch/contract';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlaceAt } from '../../api/places';
import { radius, space, useTheme } from '../../theme';
import { Button, Icon, Text } from '../controls';
import MapCanvas from '../map/MapCanvas';
import type { SourcedPoint } from './pickedPlace';

interface Props extends SourcedPoint {
  /** The place that the address names, when the pin is far from it. */
  farFrom?: string;
  farKm?: number;
  suburbIsEnough: boolean;
  radiusKm?: number;
  type?: string | null;
  onEdit: () => void;
}

/** The chosen point on a still map, and how precise it is. */
function PinPreview({
  point,
  source,
  farFrom,
  farKm,
  suburbIsEnough,
  radiusKm,
  type,
  onEdit,
}: Props): ReactElement {
  const { t } = useTranslation('places');
  const { colors } = useTheme();
  const { lat, lng } = point;
  const pins = useMemo(() => [{ id: 'pin', lat, lng, type }], [lat, lng, type]);
  const { data: near } = usePlaceAt(
    suburbIsEnough && source.kind !== 'suburb' ? point : null,
  );
  const isRough = source.kind === 'suburb' && !suburbIsEnough;

  function title(): string {
    if (farFrom) return t('far.check');
    return t(isRough ? 'picker.roughPin' : 'picker.pinSet');
  }

  function precision(): string {
    if (farFrom) return t('far.distance', { km: farKm, place: farFrom });
    if (near) return t('source.near', { suburb: near.suburb });
    if (source.kind === 'pin' || source.kind === 'coordinates')
      return formatCoordinates(point);
    if (source.kind !== 'position') return t(`source.${source.kind}`);
    const metres = Math.max(5, Math.round(source.accuracyM));
    return t('source.position', { metres });
  }

  return (
    <View style={[styles.card, { borderColor: colors.hairline }]}>
      <MapCanvas
        still
        label={t('picker.preview')}
        centre={point}
        circleKm={radiusKm}
        pins={pins}
        style={styles.map}
      />
      <View style={[styles.row, { backgroundColor: colors.card }]}>
        {farFrom || isRough ? (
          <Icon name="triangle-exclamation" tone="warning" />
        ) : (
          <Icon name="circle-check" tone="accent" />
        )}
        <View role="status" style={styles.words}>
          <Text>{title()}</Text>
          <Text variant="caption" tone="muted">
            {precision()}
          </Text>
        </View>
        <Button variant="link" label={t('picker.movePin')} onPress={onEdit} />
      </View>
    </View>
  );
}

export default memo(PinPreview);

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.row, overflow: 'hidden' },
  map: { height: 170, borderRadius: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: space.gutter,
  },
  words: { flex: 1, paddingVertical: space.inner },
});
