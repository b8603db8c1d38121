import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, TOUCH, useTheme } from '../../theme';
import Touchable from './Touchable';

interface Props {
  /** Read out, not shown. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export default function Switch({
  label,
  value,
  onChange,
  disabled,
}: Props): ReactElement {
  const { colors } = useTheme();
  const color = value ? colors.accent : colors.outline;
  return (
    <Touchable
      repeats
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.on, { borderColor: color }]}>
        <View style={[styles.thumb, { backgroundColor: color }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: 56,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.45 },
  track: { width: 44, padding: 3, borderWidth: 1, borderRadius: radius.pill },
  on: { alignItems: 'flex-end' },
  thumb: { width: 18, height: 18, borderRadius: radius.pill },
});
