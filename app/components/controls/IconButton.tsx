import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, TOUCH, useTheme, type Tone } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';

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
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      repeats={repeats}
      style={[
        styles.button,
        filled && { backgroundColor: colors.card },
        disabled && styles.disabled,
      ]}
    >
      {typeof icon === 'string' ? (
        <Icon name={icon} size={18} tone={tone} />
      ) : (
        icon
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.45 },
});
