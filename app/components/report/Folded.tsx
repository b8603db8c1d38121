import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../controls';

interface Props {
  label: string;
  /** What holds a value is shown, and stays so when it is emptied. */
  filled: boolean;
  children: ReactNode;
}

/** Optional fields, behind a link until they are wanted. */
export default function Folded({
  label,
  filled,
  children,
}: Props): ReactElement {
  const [open, setOpen] = useState(filled);
  if (filled && !open) setOpen(true);
  if (open) return <>{children}</>;
  return (
    <Button
      variant="link"
      icon="plus"
      label={label}
      style={styles.link}
      onPress={() => setOpen(true)}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', paddingHorizontal: 4 },
});
