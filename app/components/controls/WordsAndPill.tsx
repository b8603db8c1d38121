import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme';

const LARGEST_SCALE_SIDE_BY_SIDE = 1.3;

interface Props {
  pill?: ReactNode;
  children: ReactNode;
}

/** The lines of a row with its status beside them, or below them when large text needs the width. */
export default function WordsAndPill({ pill, children }: Props): ReactElement {
  const beside = useWindowDimensions().fontScale <= LARGEST_SCALE_SIDE_BY_SIDE;
  return (
    <View style={[styles.fill, beside ? styles.row : styles.column]}>
      <View style={beside && styles.fill}>{children}</View>
      {!!pill && <View>{pill}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.inner },
  column: { gap: 4 },
});
