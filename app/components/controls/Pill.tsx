import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { radius, TOUCH, useTheme } from '../../theme';
import { oncePerTap } from './doubleTap';
import Icon from './Icon';
import Text from './Text';

interface Props {
  label: string;
  icon?: string;
  selected?: boolean;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
}

/** Drawn 38 high inside a full-sized target. */
export default function Pill({
  label,
  icon,
  selected = false,
  onPress,
  role = 'button',
}: Props): ReactElement {
  const { colors } = useTheme();
  const ink = selected ? colors.onPrimary : colors.text;
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={oncePerTap(onPress)}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View
        style={[
          styles.pill,
          selected
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : { borderColor: colors.outline },
        ]}
      >
        {!!icon && <Icon name={icon} size={13} color={ink} />}
        <Text style={[styles.label, { color: ink }]}>{label}</Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pressed: { opacity: 0.6 },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
