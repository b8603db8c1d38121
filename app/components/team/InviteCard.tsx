import type { Invite, SentInvite } from '@pestwatch/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasCode } from '../../api/errors';
import { resendInvite, revokeInvite } from '../../api/team';
import { formatInstantDay } from '../../locales/dates';
import { withSeat } from '../billing/upgradePrompt';
import {
  Avatar,
  Button,
  confirm,
  EntityCard,
  ErrorNotice,
  StatusPill,
} from '../controls';
import InviteCode from './InviteCode';
import { shareInvite } from './shareInvite';

interface Props {
  invite: Invite;
  onResent: (invite: SentInvite) => void;
  /** The invite was used or revoked meanwhile. The card is about to go, so it cannot say so itself. */
  onGone: (message: string) => void;
}

export default function InviteCard({
  invite,
  onResent,
  onGone,
}: Props): ReactElement {
  const { t } = useTranslation('team');
  const { id, email, expired } = invite;
  function onError(error: unknown): void {
    if (hasCode(error, 'invite_used')) onGone(t('invite.used', { email }));
    if (hasCode(error, 'not_found')) onGone(t('invite.gone', { email }));
  }
  const resend = useMutation({
    mutationFn: () => withSeat(() => resendInvite(id)),
    onSuccess: sent => sent && onResent(sent),
    onError,
  });
  const revoke = useMutation({ mutationFn: () => revokeInvite(id), onError });
  const named = (label: string) => ({
    label,
    'aria-label': t('actionFor', { action: label, name: email }),
    variant: 'link' as const,
  });

  async function askToRevoke(): Promise<void> {
    if (
      await confirm({
        title: t('invite.revokeQuestion'),
        message: t('invite.revokeWarning', { email }),
        confirmLabel: t('invite.revoke'),
        danger: true,
      })
    ) {
      revoke.mutate();
    }
  }

  return (
    <EntityCard
      title={email}
      stacked
      subtitle={t(expired ? 'invite.expiredOn' : 'invite.validUntil', {
        date: formatInstantDay(invite.expiresAt),
      })}
      leading={<Avatar icon="envelope" />}
      trailing={
        <StatusPill
          label={t(expired ? 'status.expired' : 'status.invited')}
          tone={expired ? 'warning' : 'info'}
        />
      }
    >
      {!expired && <InviteCode code={invite.code} />}
      <ErrorNotice error={resend.error ?? revoke.error} />
      <View style={styles.actions}>
        {!expired && (
          <Button
            {...named(t('invite.share'))}
            onPress={() => shareInvite(invite)}
          />
        )}
        <Button
          {...named(t(expired ? 'invite.renew' : 'invite.resend'))}
          busy={resend.isPending}
          onPress={resend.mutate}
        />
        <Button
          {...named(t('invite.revoke'))}
          busy={revoke.isPending}
          onPress={askToRevoke}
        />
      </View>
    </EntityCard>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginVertical: -6,
  },
});
