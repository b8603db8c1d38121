import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadAlerts } from '../../api/alerts';
import { Section } from '../controls';
import AlertRow from './AlertRow';

/** Takes no room while there are none. */
export default function UnreadAlerts(): ReactElement | null {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const { data } = useUnreadAlerts();
  if (!data?.items.length) return null;

  return (
    <Section
      title={t('home.alerts', { count: data.unreadCount })}
      action={{
        label: t('home.seeAll'),
        onPress: () => navigation.navigate('Notifications'),
      }}
    >
      {data.items.map(alert => (
        <AlertRow key={alert.id} alert={alert} />
      ))}
    </Section>
  );
}
