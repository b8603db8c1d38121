import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../api/auth';
import { useSession } from '../../store/session';
import { useUnsentCount } from '../../store/unsentWork';
import { Button, confirm } from '../controls';

export default function SignOutButton({
  variant,
}: {
  variant: 'danger' | 'link';
}): ReactElement {
  const { t } = useTranslation('account');
  const count = useUnsentCount();

  async function leave(): Promise<void> {
    const sure =
      count === 0 ||
      (await confirm({
        title: t('signOut.question'),
        message: t('signOut.unsent', { count }),
        confirmLabel: t('signOut.confirm'),
        danger: true,
      }));
    const { session } = useSession.getState();
    if (sure && session) signOut(session);
  }

  return (
    <Button
      variant={variant}
      icon={variant === 'danger' ? 'right-from-bracket' : undefined}
      label={t('signOut.action')}
      onPress={leave}
    />
  );
}
