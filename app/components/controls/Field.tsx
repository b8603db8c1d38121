import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import FieldError from './FieldError';
import Text from './Text';

interface Props {
  label?: string;
  error?: string | null;
  hint?: string;
  children: ReactNode;
}

export default function Field({
  label,
  error,
  hint,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.field}>
      {!!label && <Text>{label}</Text>}
      {children}
      <FieldError message={error} />
      {!error && !!hint && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 4 } });
