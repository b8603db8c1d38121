import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';
import { space, useFontScale } from '../../theme';
import { Text } from '../controls';

interface Props {
  node: ASTNode;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** An overestimate in points, since text cannot be measured before it is drawn. */
const LETTER_WIDTH = 10;
const FEWEST_LETTERS = 6;
/** A longer word, such as a web address, may break. */
const MOST_LETTERS = 24;

const ColumnLetters = createContext<number[]>([]);

const textOf = ({ content, children }: ASTNode): string =>
  children.length > 0 ? children.map(textOf).join('') : content;

/** How many letters each column needs to hold its longest word. */
function lettersByColumn(table: ASTNode): number[] {
  const letters: number[] = [];
  for (const row of table.children.flatMap(section => section.children)) {
    row.children.forEach((cell, column) => {
      const lengths = textOf(cell)
        .split(/\s+/)
        .map(word => Math.min(word.length, MOST_LETTERS));
      letters[column] = Math.max(letters[column] ?? FEWEST_LETTERS, ...lengths);
    });
  }
  return letters;
}

/** Fills the page, and scrolls sideways when its words need more room. */
export function ArticleTable({ node, style, children }: Props): ReactElement {
  const { t } = useTranslation('news');
  const letters = useMemo(() => lettersByColumn(node), [node]);
  const [room, setRoom] = useState(Infinity);
  const [width, setWidth] = useState(0);
  return (
    <View>
      {Math.floor(width) > Math.ceil(room) && (
        <Text variant="caption" tone="muted">
          {t('wideTable')}
        </Text>
      )}
      <ScrollView
        horizontal
        tabIndex={0}
        contentContainerStyle={styles.grow}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
        onContentSizeChange={setWidth}
      >
        <View style={[style, styles.grow]}>
          <ColumnLetters value={letters}>{children}</ColumnLetters>
        </View>
      </ScrollView>
    </View>
  );
}

export function ArticleCell({ node, style, children }: Props): ReactElement {
  const letters = useContext(ColumnLetters)[node.index] ?? FEWEST_LETTERS;
  const width = letters * LETTER_WIDTH * useFontScale() + 2 * space.inner;
  return <View style={[style, styles.cell, { width }]}>{children}</View>;
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  cell: { flexGrow: 1, padding: space.inner },
});
