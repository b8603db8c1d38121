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
    >
      {row}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', columnGap: space.inner },
  wrap: { flexWrap: 'wrap' },
});
