import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, ErrorNotice, Screen, type Submission } from '../controls';

interface Props {
  submission: Submission;
  action: string;
  danger?: boolean;
  children: ReactNode;
}

/** A form with its one action, and that action's failure, pinned below it. */
export default function FormScreen({
  submission: { submit, busy, failure, attempt },
  action,
  danger,
  children,
}: Props): ReactElement {
  return (
    <Screen
      attempt={attempt}
      contentStyle={styles.fields}
      footer={
        <>
          <ErrorNotice {...failure} />
          <Button
            label={action}
            variant={danger ? 'danger' : 'primary'}
            busy={busy}
            onPress={submit}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { paddingTop: 16, gap: 16 } });
