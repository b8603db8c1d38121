import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { fonts, useTheme } from '../../theme';
import { oncePerTap, Text } from '../controls';

interface Props {
  label: string;
  active: boolean;
  onPress: () => void;
  children: ReactNode;
}

export default function BarItem({
  label,
  active,
  onPress,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="tab"
      aria-selected={active}
      onPress={oncePerTap(onPress)}
      style={({ pressed }) => [styles.item, pressed && styles.pressed]}
    >
      <View
        style={[styles.capsule, active && { backgroundColor: colors.capsule }]}
      >
        {children}
      </View>
      <Text
        variant="caption"
        center
        maxFontSizeMultiplier={1.3}
        style={active ? styles.active : styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: {
    // A long label takes more than its fifth of the bar, to stay on one line.
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 80,
    alignItems: 'center',
    gap: 4,
    paddingTop: 12,
    paddingBottom: 4,
  },
  pressed: { opacity: 0.6 },
  capsule: {
    width: 64,
    height: 32,
    borderRadius: 16,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontFamily: fonts.medium },
  active: { fontFamily: fonts.semiBold },
});
