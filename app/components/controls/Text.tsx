import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { fonts, textSize, useTheme, type Tone } from '../../theme';

/** The size of the letters and of the line. */
const SIZES = {
  heading: [20, 28],
  title: [16, 24],
  body: [14, 21],
  caption: [12, 18],
  count: [20, 28],
} satisfies Record<string, [number, number]>;

interface Props extends Omit<TextProps, 'allowFontScaling'> {
  variant?: keyof typeof SIZES;
  tone?: Tone;
  center?: boolean;
}

export default function Text({
  variant = 'body',
  tone = 'text',
  center,
  style,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  const cap = props.maxFontSizeMultiplier;
  return (
    <NativeText
      {...props}
      style={[
        styles[variant],
        !!cap && textSize(...SIZES[variant], cap),
        { color: colors[tone] },
        center && styles.center,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  heading: { fontFamily: fonts.medium, ...textSize(...SIZES.heading) },
  title: { fontFamily: fonts.medium, ...textSize(...SIZES.title) },
  body: { fontFamily: fonts.medium, ...textSize(...SIZES.body) },
  caption: { fontFamily: fonts.regular, ...textSize(...SIZES.caption) },
  count: { fontFamily: fonts.bold, ...textSize(...SIZES.count) },
  center: { textAlign: 'center' },
});
