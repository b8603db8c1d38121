import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type TextInput,
  type TextInputProps,
} from 'react-native';
import { Searchbar } from 'react-native-paper';
import { fonts, radius, space, textSize, TOUCH, useTheme } from '../../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import { boxColors } from './InputBox';
import Spinner from './Spinner';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  busy?: boolean;
  invalid?: boolean;
  /** Goes beside the box. */
  trailing?: ReactNode;
}

export default function SearchBox({
  label,
  busy,
  invalid = false,
  trailing,
  ...props
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.row}>
      <Searchbar
        ref={input}
        aria-label={label}
        aria-invalid={invalid}
        // Paper calls the input a search landmark, which hides that it takes text.
        accessibilityRole={undefined}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCorrect={false}
        {...props}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        icon={() => <Icon name="magnifying-glass" tone="muted" />}
        searchAccessibilityLabel={t('startTyping')}
        onIconPress={() => input.current?.focus()}
        // Paper's own clear button is hidden by `right`, and is too small for a thumb.
        clearIcon={() => null}
        clearAccessibilityLabel=""
        right={() => (
          <>
            {busy && <Spinner color={colors.muted} />}
            {props.value !== '' && (
              <IconButton
                icon="xmark"
                tone="muted"
                label={t('clear')}
                onPress={() => props.onChangeText('')}
              />
            )}
          </>
        )}
        style={[styles.box, boxColors(colors, { focused, invalid })]}
        inputStyle={[styles.input, { color: colors.text }]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.inner },
  box: {
    flex: 1,
    paddingLeft: 2,
    paddingRight: 4,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  input: {
    minHeight: TOUCH,
    marginLeft: -4,
    paddingRight: space.gutter,
    paddingVertical: 0,
    fontFamily: fonts.regular,
    ...textSize(14),
    includeFontPadding: false,
  },
});
