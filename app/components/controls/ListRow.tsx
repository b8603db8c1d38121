import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

interface Props<Item> {
  item: Item;
  render: (item: Item) => ReactElement | null;
}

/** A list renders every row again whenever one scrolls in. With the gap inside it, all of a row is skipped. */
function ListRow<Item>({ item, render }: Props<Item>): ReactElement {
  return <View style={styles.row}>{render(item)}</View>;
}

export default memo(ListRow) as typeof ListRow;

const styles = StyleSheet.create({ row: { paddingBottom: space.inner } });
