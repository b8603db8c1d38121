import type { SentInvite } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Text } from '../controls';
import InviteCode from './InviteCode';
import { shareInvite } from './shareInvite';

interface Props {
  invite: SentInvite;
  onDismiss: () => void;
}

export default function SentInviteDialog({
  invite,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation(['team', 'common']);

  function share(): void {
    // The phone's share sheet would open beneath the dialog.
    onDismiss();
    void shareInvite(invite);
  }

  return (
    <Dialog
      visible
      title={t('invite.sent')}
      onDismiss={onDismiss}
      actions={[
        { label: t('common:done'), onPress: onDismiss },
        { label: t('invite.share'), icon: 'share-nodes', onPress: share },
      ]}
    >
      <InviteCode code={invite.code} />
      <Text center tone={invite.delivery === 'failed' ? 'warning' : 'muted'}>
        {t(`invite.delivery.${invite.delivery}`, { email: invite.email })}
      </Text>
    </Dialog>
  );
}
