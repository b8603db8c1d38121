import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Section } from '../controls';

interface Props {
  title: string;
  children: ReactNode;
}

/** A section whose rows are labelled fields, which need more air than cards do. */
export default function FormSection({ title, children }: Props): ReactElement {
  return (
    <Section title={title}>
      <View style={styles.fields}>{children}</View>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.gutter, padding: space.gutter - space.inner },
});
