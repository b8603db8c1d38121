import { MarkdownIt } from 'react-native-markdown-display';

interface Token {
  type: string;
  children: Token[] | null;
}

// No typographer: it turns "Section 12(c)" into "Section 12©".
export const markdownParser = MarkdownIt({ html: false, linkify: true });

// Only an address with its scheme becomes a link, so that "notes.md" does not.
markdownParser.linkify.set({ fuzzyLink: false });

// The renderer ends the run of text at a hard break, which breaks bold and links apart. A soft break is a plain new line.
markdownParser.core.ruler.push(
  'soft_breaks',
  ({ tokens }: { tokens: Token[] }) => {
    for (const token of tokens.flatMap(block => block.children ?? [])) {
      if (token.type === 'hardbreak') token.type = 'softbreak';
    }
  },
);
