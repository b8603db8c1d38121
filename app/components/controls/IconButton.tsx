import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { radius, TOUCH, useTheme, type Tone } from '../../theme';
import { oncePerTap } from './doubleTap';
import Icon from './Icon';

interface Props {
  /** An icon's name, or a drawing. */
  icon: string | ReactElement;
  label: string;
  onPress: () => void;
  filled?: boolean;
  tone?: Tone;
  disabled?: boolean;
  /** Counts every one of several quick taps. */
  repeats?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  filled,
  tone,
  disabled,
  repeats,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <PaperIconButton
      icon={() =>
        typeof icon === 'string' ? (
          <Icon name={icon} size={18} tone={tone} />
        ) : (
          icon
        )
      }
      accessibilityLabel={label}
      onPress={repeats ? () => onPress() : oncePerTap(onPress)}
      disabled={disabled}
      containerColor={filled ? colors.card : undefined}
      rippleColor={colors.pressed}
      hitSlop={0}
      style={[styles.button, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH, height: TOUCH, margin: 0, borderRadius: radius.pill },
  disabled: { opacity: 0.45 },
});
