import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { fonts, useTheme, type Tone } from '../../theme';

interface Props extends TextProps {
  variant?: 'heading' | 'title' | 'body' | 'caption' | 'count';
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
  return (
    <NativeText
      {...props}
      style={[
        styles[variant],
        { color: colors[tone] },
        center && styles.center,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  heading: { fontFamily: fonts.medium, fontSize: 20, lineHeight: 28 },
  title: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  count: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28 },
  center: { textAlign: 'center' },
});
