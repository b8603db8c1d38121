import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { radius, space, useTheme } from '../../theme';
import { Button, Section, Text } from '../controls';

export interface Share {
  key: string;
  label: string;
  count: number;
  color?: string;
}

interface Props {
  title: string;
  /** Largest first. */
  shares: Share[];
}

const SHOWN_AT_FIRST = 5;
const BAR = { height: 4, rx: 2 };

export default function Breakdown({
  title,
  shares,
}: Props): ReactElement | null {
  const { t } = useTranslation(['stats', 'common']);
  const { colors } = useTheme();
  const [showsAll, setShowsAll] = useState(false);
  if (shares.length === 0) return null;

  const total = shares.reduce((sum, { count }) => sum + count, 0);
  const shown = showsAll ? shares : shares.slice(0, SHOWN_AT_FIRST);

  return (
    <Section title={title}>
      {shown.map(({ key, label, count, color = colors.accent }) => (
        <View
          key={key}
          accessible
          style={[styles.row, { backgroundColor: colors.card }]}
        >
          <View style={styles.words}>
            <Text style={styles.label}>{label}</Text>
            <Text variant="caption" tone="muted">
              {t('jobs', { count })}
            </Text>
          </View>
          <Svg width="100%" height={BAR.height}>
            <Rect {...BAR} width="100%" fill={colors.pressed} />
            <Rect
              {...BAR}
              width={`${Math.max(1, (count / total) * 100)}%`}
              fill={color}
            />
          </Svg>
        </View>
      ))}
      {shown.length < shares.length && (
        <Button
          variant="link"
          label={t('showAll', { count: shares.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.inner, padding: space.gutter, borderRadius: radius.row },
  words: { flexDirection: 'row', alignItems: 'center', gap: space.inner },
  label: { flex: 1 },
});
