import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Button } from '../controls';
import type { ButtonProps } from '../controls/Button';
import FormStatus from './FormStatus';

interface Props {
  jobId: string;
  /** The last is the main one. */
  actions: ButtonProps[];
  onShowTrouble(): void;
}

export default function FormFooter({
  jobId,
  actions,
  onShowTrouble,
}: Props): ReactElement {
  return (
    <View style={styles.footer}>
      <View style={styles.status}>
        <FormStatus jobId={jobId} onShowTrouble={onShowTrouble} />
      </View>
      <View style={styles.buttons}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            compact
            variant={index === actions.length - 1 ? 'primary' : 'outline'}
            style={styles.button}
            {...action}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.inner },
  status: { minHeight: 26, justifyContent: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.inner },
  button: { flexGrow: 1, paddingHorizontal: 10 },
});
