import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { ProgressBar, Text, Touchable } from '../controls';

interface Props {
  label: string;
  used: number;
  /** Null on a plan without limits. */
  limit: number | null;
  onPress?: () => void;
}

export default function UsageBar({
  label,
  used,
  limit,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation('billing');
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.row, { backgroundColor: colors.card }]}
    >
      <View style={styles.words}>
        <Text variant="caption" tone="muted" style={styles.label}>
          {label}
        </Text>
        <Text>
          {limit === null
            ? t('usedUnlimited', { used })
            : t('usedOf', { used, limit })}
        </Text>
      </View>
      {limit !== null && (
        <ProgressBar
          label={label}
          value={used / limit}
          color={used >= limit ? colors.warning : undefined}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.gutter, gap: space.inner, borderRadius: radius.row },
  label: { flexShrink: 1 },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.inner,
  },
});
