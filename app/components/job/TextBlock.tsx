import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Section, Text } from '../controls';

interface Props {
  title: string;
  text: string;
}

/** What someone wrote, under a title; nothing when they wrote nothing. */
export default function TextBlock({ title, text }: Props): ReactElement | null {
  if (!text.trim()) return null;
  return (
    <Section title={title}>
      <Text selectable style={styles.text}>
        {text}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  text: { padding: space.inner },
});
