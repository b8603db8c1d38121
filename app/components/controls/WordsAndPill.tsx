import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useIsLargeText } from '../../theme';

interface Props {
  pill?: ReactNode;
  /** A line that runs on under the pill. */
  below?: ReactNode;
  /** Puts the pill under the words at any text size. */
  stacked?: boolean;
  children: ReactNode;
}

/** The lines of a row with its status beside them, or under them when large text needs the width. */
export default function WordsAndPill({
  pill,
  below,
  stacked = false,
  children,
}: Props): ReactElement {
  if (useIsLargeText() || stacked || !pill) {
    return (
      <View style={styles.fill}>
        {children}
        {below}
        {!!pill && <View style={styles.under}>{pill}</View>}
      </View>
    );
  }
  return (
    <View style={styles.fill}>
      <View style={styles.row}>
        <View style={styles.fill}>{children}</View>
        <View>{pill}</View>
      </View>
      {below}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.inner },
  under: { paddingTop: 4 },
});
