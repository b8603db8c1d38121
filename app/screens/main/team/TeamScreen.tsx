import {
  FREE_PLAN,
  type Invite,
  type SentInvite,
  type TeamMember,
} from '@pestwatch/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { usePlan } from '../../../api/billing';
import { useTeam } from '../../../api/team';
import UsageBar from '../../../components/billing/UsageBar';
import {
  Button,
  EmptyState,
  Notice,
  QueryView,
  Screen,
  Text,
} from '../../../components/controls';
import { useRefreshControl } from '../../../components/controls/useRefreshControl';
import InviteCard from '../../../components/team/InviteCard';
import InviteDialog from '../../../components/team/InviteDialog';
import MemberCard from '../../../components/team/MemberCard';
import SentInviteDialog from '../../../components/team/SentInviteDialog';
import { space } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';

export default function TeamScreen({
  navigation,
}: ScreenProps<'Team'>): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const team = useTeam();
  const plan = usePlan();
  const refreshControl = useRefreshControl(() =>
    Promise.all([team.refetch(), plan.refetch()]),
  );
  const [inviting, setInviting] = useState(false);
  const [sent, setSent] = useState<SentInvite | null>(null);
  const [gone, setGone] = useState<string | null>(null);

  const { invites = [], members = [] } = team.data ?? {};
  const seatsLeft =
    plan.data?.plan === 'free'
      ? Math.max(0, FREE_PLAN.inspectors - plan.data.activeInspectors)
      : Infinity;
  const openInvites = invites.filter(invite => !invite.expired).length;
  const sections = [
    { title: t('invites'), data: invites },
    { title: t('members'), data: members },
  ].filter(section => section.data.length > 0);

  return (
    <Screen
      scroll={false}
      padded={false}
      footer={
        <>
          {gone !== null && (
            <Notice
              tone="warning"
              message={gone}
              action={{
                label: t('common:close'),
                onPress: () => setGone(null),
              }}
            />
          )}
          <Button
            icon="user-plus"
            label={t('invite.action')}
            onPress={() => setInviting(true)}
          />
        </>
      }
    >
      <SectionList<Invite | TeamMember, { title: string }>
        sections={sections}
        refreshControl={refreshControl}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <QueryView query={team}>
              {() =>
                plan.data?.plan === 'free' && (
                  <UsageBar
                    label={t('seats')}
                    used={plan.data.activeInspectors}
                    limit={FREE_PLAN.inspectors}
                    onPress={() => navigation.navigate('Subscription')}
                  />
                )
              }
            </QueryView>
            {openInvites > seatsLeft && (
              <Notice
                tone="warning"
                message={t('invite.tooMany', {
                  count: openInvites - seatsLeft,
                })}
              />
            )}
          </View>
        }
        renderSectionHeader={({ section }) => (
          <Text role="heading" variant="title" style={styles.heading}>
            {section.title}
          </Text>
        )}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {'code' in item ? (
              <InviteCard invite={item} onResent={setSent} onGone={setGone} />
            ) : (
              <MemberCard member={item} />
            )}
          </View>
        )}
        ListFooterComponent={
          members.length === 1 && invites.length === 0 ? (
            <EmptyState
              icon="users"
              title={t('empty')}
              message={t('emptyHint')}
            />
          ) : null
        }
      />
      <InviteDialog
        visible={inviting}
        seatsPromised={seatsLeft > 0 && openInvites >= seatsLeft}
        onDismiss={() => setInviting(false)}
        onSent={invite => {
          setInviting(false);
          setSent(invite);
        }}
      />
      {sent && (
        <SentInviteDialog invite={sent} onDismiss={() => setSent(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.gutter },
  header: { gap: space.inner },
  heading: { paddingHorizontal: 4, paddingTop: 16 },
  item: { paddingTop: space.inner },
});
