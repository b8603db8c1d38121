import { zodResolver } from '@hookform/resolvers/zod';
import {
  FREE_PLAN,
  inviteInput,
  LIMITS,
  type SentInvite,
} from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sendInvite } from '../../api/team';
import { FIELD_KINDS } from '../auth/fieldKinds';
import { withSeat } from '../billing/upgradePrompt';
import {
  Dialog,
  ErrorNotice,
  FormTextField,
  Notice,
  useSubmit,
} from '../controls';
import { usePrompts } from '../controls/prompts';

interface Props {
  visible: boolean;
  /** Every seat that is left on the free plan has an open invite. */
  seatsPromised: boolean;
  onSent: (invite: SentInvite) => void;
  onDismiss: () => void;
}

/** Stays mounted while hidden, so an email typed before it was dismissed is still there. */
export default function InviteDialog({
  visible,
  seatsPromised,
  onSent,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const offeringPro = usePrompts(state => state.waiting.length > 0);
  const form = useForm({
    resolver: zodResolver(inviteInput),
    defaultValues: { email: '' },
  });
  const { submit, busy, failure } = useSubmit(form, async ({ email }) => {
    const invite = await withSeat(() => sendInvite(email));
    if (!invite) return;
    form.reset();
    onSent(invite);
  });

  return (
    <Dialog
      visible={visible && !offeringPro}
      title={t('invite.action')}
      onDismiss={onDismiss}
      actions={[
        { label: t('common:cancel'), onPress: onDismiss },
        { label: t('invite.send'), onPress: submit, busy },
      ]}
    >
      <FormTextField
        {...FIELD_KINDS.email}
        autoComplete="off"
        autoFocus
        control={form.control}
        name="email"
        label={t('invite.email')}
        hint={t('invite.about', { days: LIMITS.inviteDays })}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      {seatsPromised && (
        <Notice
          tone="warning"
          message={t('invite.lastSeats', { limit: FREE_PLAN.inspectors })}
        />
      )}
      <ErrorNotice {...failure} />
    </Dialog>
  );
}
