import i18n from '../../locales';
import Dialog from './Dialog';
import { ask } from './prompts';
import Text from './Text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = i18n.t('cancel'),
  danger,
}: Question): Promise<boolean> {
  return ask(answer => (
    <Dialog
      visible
      title={title}
      onDismiss={() => answer(false)}
      actions={[
        { label: cancelLabel, onPress: () => answer(false) },
        {
          label: confirmLabel,
          variant: danger ? 'danger' : 'primary',
          onPress: () => answer(true),
        },
      ]}
    >
      <Text center tone="muted">
        {message}
      </Text>
    </Dialog>
  ));
}
