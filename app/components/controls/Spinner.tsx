import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

/** Decoration beside a label that already says what is going on. */
export default function Spinner({ color }: { color: string }): ReactElement {
  return <ActivityIndicator aria-hidden size={20} color={color} />;
}
