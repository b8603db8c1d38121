import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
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
  const progress = Math.min(value || 0, 1);
  return (
    // In a browser, Paper's bar takes its parent's whole height.
    <View style={styles.bar}>
      <PaperProgressBar
        aria-label={label}
        aria-valuenow={Math.round(progress * 100)}
        progress={progress}
        color={color}
        style={[styles.bar, { backgroundColor: colors.pressed }]}
        fillStyle={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: 2 } });
