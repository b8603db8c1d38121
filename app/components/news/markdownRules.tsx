import { Linking, Text, View } from 'react-native';
import type {
  RenderFunction,
  RenderRules,
} from 'react-native-markdown-display';
import i18n from '../../locales';
import { toast } from '../controls';
import { ArticleCell, ArticleTable } from './ArticleTable';

// The article's title is the page's first heading.
const heading =
  (level: number): RenderFunction =>
  (node, children, _parents, styles) => (
    <View
      key={node.key}
      accessible
      role="heading"
      aria-level={Math.max(level, 2)}
      style={styles[`_VIEW_SAFE_heading${level}`]}
    >
      {children}
    </View>
  );

const canOpen = (href: unknown): href is string =>
  typeof href === 'string' && /^(https?:\/\/|mailto:|tel:)/i.test(href);

function open(href: string): void {
  Linking.openURL(href).catch(() => toast(i18n.t('news:linkFailed')));
}

const link: RenderFunction = ({ key, attributes: { href } }, children) =>
  canOpen(href) ? (
    <Text key={key} role="link" onPress={() => open(href)}>
      {children}
    </Text>
  ) : (
    <Text key={key}>{children}</Text>
  );

/** Underlines the text of a link only if that link can be opened. */
const text: RenderFunction = (
  { key, content },
  _children,
  parents,
  styles,
  inherited,
) => (
  <Text
    key={key}
    style={[
      inherited,
      parents.some(({ attributes }) => canOpen(attributes?.href)) &&
        styles.linkText,
    ]}
  >
    {content}
  </Text>
);

/** Loading an image would tell its host who reads the article, so only its description shows. */
const image: RenderFunction = (
  { key, attributes: { alt } },
  _children,
  _parents,
  styles,
) => (
  <Text key={key} style={styles.imageDescription}>
    {alt}
  </Text>
);

const tablePart =
  (Part: typeof ArticleTable): RenderFunction =>
  (node, children, _parents, styles) => (
    <Part key={node.key} node={node} style={styles[`_VIEW_SAFE_${node.type}`]}>
      {children}
    </Part>
  );

export const MARKDOWN_RULES: RenderRules = {
  ...Object.fromEntries(
    [1, 2, 3, 4, 5, 6].map(level => [`heading${level}`, heading(level)]),
  ),
  link,
  blocklink: link,
  text,
  image,
  table: tablePart(ArticleTable),
  th: tablePart(ArticleCell),
  td: tablePart(ArticleCell),
};
