import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  markAlertsRead,
  useAlertList,
  useUnreadCount,
} from '../../../api/alerts';
import AlertRow from '../../../components/alerts/AlertRow';
import DeliveryNote from '../../../components/alerts/DeliveryNote';
import MailNotice from '../../../components/alerts/MailNotice';
import PermissionBanner from '../../../components/alerts/PermissionBanner';
import {
  Button,
  EmptyState,
  ErrorNotice,
  PagedList,
  Screen,
  Text,
} from '../../../components/controls';
import { space } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';

export default function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation('alerts');
  const alerts = useAlertList();
  const unreadCount = useUnreadCount();
  const markAll = useMutation({ mutationFn: () => markAlertsRead() });

  const header = (
    <View style={styles.header}>
      <PermissionBanner />
      <MailNotice />
      <DeliveryNote />
      {unreadCount > 0 && (
        <View style={styles.unread}>
          <Text variant="title">
            {t('unreadCount', { count: unreadCount })}
          </Text>
          <Button
            compact
            variant="outline"
            label={t('markAllRead')}
            busy={markAll.isPending}
            onPress={() => markAll.mutate()}
          />
        </View>
      )}
      <ErrorNotice error={markAll.error} onRetry={() => markAll.mutate()} />
    </View>
  );

  return (
    <Screen scroll={false} padded={false}>
      <PagedList
        query={alerts}
        header={header}
        renderItem={alert => <AlertRow alert={alert} />}
        empty={
          <EmptyState
            icon="bell"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => navigation.navigate('Properties'),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.inner },
  unread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.inner,
  },
});
