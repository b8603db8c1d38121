import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';

interface Props {
  /** From 0 to 1. */
  value: number;
  label: string;
  color?: string;
}

export default function ProgressBar({
  value,
  label,
  color,
}: Props): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.pressed }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: color ?? colors.accent },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: 2 } });
