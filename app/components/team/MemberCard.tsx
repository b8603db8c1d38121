import type { TeamMember } from '@pestwatch/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { setMemberStatus } from '../../api/team';
import { withSeat } from '../billing/upgradePrompt';
import {
  Avatar,
  Button,
  confirm,
  EntityCard,
  ErrorNotice,
  StatusPill,
} from '../controls';

export default function MemberCard({
  member,
}: {
  member: TeamMember;
}): ReactElement {
  const { t } = useTranslation('team');
  const { userId, name, email, role, status, hasLeft } = member;
  const active = status === 'active';
  const tone = active ? 'accent' : 'muted';
  const change = useMutation({
    mutationFn: (wanted: TeamMember['status']) =>
      withSeat(() => setMemberStatus(userId, wanted)),
  });
  const action = t(active ? 'deactivate.action' : 'reactivate');

  async function toggle(): Promise<void> {
    const sure =
      !active ||
      (await confirm({
        title: t('deactivate.question', { name }),
        message: t('deactivate.warning'),
        confirmLabel: action,
        danger: true,
      }));
    if (sure) change.mutate(active ? 'deactivated' : 'active');
  }

  return (
    <EntityCard
      title={name}
      subtitle={email}
      leading={<Avatar name={name} dot={tone} />}
      trailing={
        <StatusPill
          label={t(
            `status.${role === 'owner' ? 'owner' : hasLeft ? 'left' : status}`,
          )}
          tone={tone}
        />
      }
    >
      {role !== 'owner' && !hasLeft && (
        <>
          <ErrorNotice error={change.error} />
          <Button
            compact
            variant="link"
            style={styles.action}
            label={action}
            aria-label={t('actionFor', { action, name })}
            busy={change.isPending}
            onPress={toggle}
          />
        </>
      )}
    </EntityCard>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', marginLeft: 36, marginVertical: -10 },
});
