import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme';

interface Props {
  role: 'radiogroup' | 'group';
  label: string;
  wrap?: boolean;
  children: ReactNode;
}

export default function PillRow({
  role,
  label,
  wrap,
  children,
}: Props): ReactElement {
  const row = (
    <View
      role={role}
      aria-label={label}
      style={[styles.row, wrap && styles.wrap]}
    >
      {children}
    </View>
  );
  if (wrap) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {row}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Reaches into the gutter, so that pills run off the screen's edge and are not cut short of it.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  content: {
    alignItems: 'center',
    gap: space.inner,
    paddingHorizontal: space.gutter,
  },
  row: { flexDirection: 'row', columnGap: space.inner },
  wrap: { flexWrap: 'wrap' },
});
