import { useMemo, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Markdown from 'react-native-markdown-display';
import { fonts, radius, space, textSize, useTheme } from '../../theme';
import { markdownParser } from './markdownParser';
import { MARKDOWN_RULES } from './markdownRules';

export default function ArticleBody({
  markdown,
}: {
  markdown: string;
}): ReactElement {
  const { colors } = useTheme();
  const style = useMemo(() => {
    const block = { ...styles.block, backgroundColor: colors.card };
    return {
      ...styles,
      body: { ...styles.body, color: colors.text },
      linkText: { ...styles.linkText, color: colors.accent },
      imageDescription: { ...styles.body, color: colors.muted },
      blockquote: {
        ...styles.blockquote,
        backgroundColor: colors.card,
        borderColor: colors.accent,
      },
      code_inline: { ...styles.code_inline, backgroundColor: colors.card },
      code_block: block,
      fence: block,
      hr: { ...styles.hr, backgroundColor: colors.hairline },
      table: { ...styles.table, borderColor: colors.hairline },
      tr: { ...styles.tr, borderColor: colors.hairline },
    };
  }, [colors]);

  return (
    <Markdown
      markdownit={markdownParser}
      rules={MARKDOWN_RULES}
      style={style}
      mergeStyle={false}
    >
      {markdown}
    </Markdown>
  );
}

const code = {
  fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
  ...textSize(14, 21),
};
const heading = {
  fontFamily: fonts.semiBold,
  ...textSize(16, 26),
  marginTop: space.inner,
};
const marker = { minWidth: 24, paddingRight: 6 };
const cell = textSize(14, 21);

const styles = StyleSheet.create({
  body: {
    fontFamily: fonts.regular,
    ...textSize(16, 26),
    gap: space.gutter,
  },
  heading1: { ...heading, ...textSize(20, 28) },
  heading2: { ...heading, ...textSize(18, 26) },
  heading3: heading,
  heading4: heading,
  heading5: heading,
  heading6: heading,
  paragraph: {},
  strong: { fontFamily: fonts.semiBold },
  // We ship no italic Poppins, and a phone does not slant an upright one.
  em: { fontFamily: 'System', fontStyle: 'italic' },
  link: {},
  linkText: { textDecorationLine: 'underline' },
  blockquote: { gap: space.inner, padding: space.gutter, borderLeftWidth: 2 },
  bullet_list_icon: { ...marker, fontFamily: fonts.bold },
  ordered_list_icon: marker,
  code_inline: code,
  block: {
    ...code,
    padding: space.gutter,
    borderRadius: radius.tile,
  },
  hr: { height: 1 },
  table: { borderTopWidth: 1 },
  tr: { flexDirection: 'row', borderBottomWidth: 1 },
  th: { ...cell, fontFamily: fonts.semiBold },
  td: cell,
});
