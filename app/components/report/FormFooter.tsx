import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useIsLargeText } from '../../theme';
import { Button } from '../controls';
import FormStatus from './FormStatus';

interface Action {
  label: string;
  onPress(): void;
}

interface Props {
  jobId: string;
  main: Action;
  other: Action;
  onShowTrouble(): void;
}

export default function FormFooter({
  jobId,
  main,
  other,
  onShowTrouble,
}: Props): ReactElement {
  const compact = useIsLargeText();
  return (
    <View style={styles.footer}>
      <View style={styles.status}>
        <FormStatus jobId={jobId} onShowTrouble={onShowTrouble} />
      </View>
      <View style={styles.buttons}>
        <Button
          compact={compact}
          variant="outline"
          style={styles.button}
          {...other}
        />
        <Button compact={compact} style={styles.button} {...main} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.inner },
  status: { minHeight: 26, justifyContent: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.inner },
  button: { flexGrow: 1, minWidth: '45%' },
});
