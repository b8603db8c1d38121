import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { fonts, radius, space, TOUCH, useTheme } from '../../theme';
import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';
import Touchable from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'outline' | 'danger' | 'link';
  icon?: string;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  compact,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { ink, ...look } = {
    primary: { ink: colors.onPrimary, backgroundColor: colors.primary },
    danger: { ink: colors.onPrimary, backgroundColor: colors.dangerFill },
    outline: { ink: colors.text, borderWidth: 1, borderColor: colors.outline },
    link: { ink: colors.accent },
  }[variant];
  const small = compact || variant === 'link';

  return (
    <Touchable
      {...props}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        small && styles.small,
        look,
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <Spinner color={ink} />
      ) : (
        !!icon && <Icon name={icon} size={small ? 14 : 16} color={ink} />
      )}
      <Text
        center
        variant={small ? 'body' : 'title'}
        style={[styles.label, { color: ink }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.inner,
    paddingHorizontal: space.block,
    paddingVertical: space.inner,
    borderRadius: radius.pill,
  },
  small: { minHeight: TOUCH, minWidth: TOUCH, paddingHorizontal: 14 },
  disabled: { opacity: 0.45 },
  label: { fontFamily: fonts.semiBold, flexShrink: 1 },
});
