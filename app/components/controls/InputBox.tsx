import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import MaskInput, { type Mask } from 'react-native-mask-input';
import {
  fonts,
  radius,
  space,
  textSize,
  TOUCH,
  useTheme,
  type Palette,
} from '../../theme';
import Icon from './Icon';

export interface InputBoxProps extends TextInputProps {
  icon?: string;
  shape?: 'filled' | 'pill';
  invalid?: boolean;
  mask?: Mask;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function boxColors(
  colors: Palette,
  { focused, invalid }: { focused: boolean; invalid: boolean },
): ViewStyle {
  const usual = focused ? colors.accent : colors.outline;
  const borderColor = invalid ? colors.danger : usual;
  return {
    backgroundColor: colors.card,
    borderColor,
    ...(focused && { boxShadow: `0 0 0 1px ${borderColor}` }),
  };
}

/** The outlined box of a text field. */
export default function InputBox({
  icon,
  shape = 'filled',
  invalid = false,
  mask,
  trailing,
  style,
  ...props
}: InputBoxProps): ReactElement {
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);

  const input = {
    placeholderTextColor: colors.muted,
    cursorColor: colors.accent,
    keyboardAppearance: dark ? 'dark' : 'light',
    'aria-invalid': invalid,
    ...props,
    style: [
      styles.input,
      props.multiline && styles.lines,
      { color: colors.text },
      style,
    ],
    onFocus(event) {
      setFocused(true);
      props.onFocus?.(event);
    },
    onBlur(event) {
      setFocused(false);
      props.onBlur?.(event);
    },
  } satisfies TextInputProps & { 'aria-invalid': boolean };

  return (
    <View
      style={[
        styles.box,
        styles[shape],
        boxColors(colors, { focused, invalid }),
      ]}
    >
      {!!icon && (
        <View style={[styles.icon, props.multiline && styles.iconAtTop]}>
          <Icon name={icon} tone="muted" />
        </View>
      )}
      {mask ? (
        <MaskInput
          placeholder=""
          {...input}
          mask={mask}
          onChangeText={masked => props.onChangeText?.(masked)}
        />
      ) : (
        <TextInput {...input} />
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
  },
  filled: { borderRadius: radius.row },
  pill: { borderRadius: radius.pill, paddingHorizontal: 4 },
  icon: { paddingLeft: 14 },
  iconAtTop: { alignSelf: 'flex-start', paddingTop: 16 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    alignSelf: 'stretch',
    paddingHorizontal: space.gutter,
    paddingVertical: 0,
    fontFamily: fonts.regular,
    ...textSize(14),
    includeFontPadding: false,
  },
  lines: { minHeight: 112, paddingVertical: 14, textAlignVertical: 'top' },
});
