import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProperties } from '../../../api/properties';
import ConfirmEmailOffer from '../../../components/account/ConfirmEmailOffer';
import MailNotice from '../../../components/alerts/MailNotice';
import PermissionBanner from '../../../components/alerts/PermissionBanner';
import UnreadAlerts from '../../../components/alerts/UnreadAlerts';
import { Screen } from '../../../components/controls';
import NearbyActivity from '../../../components/property/NearbyActivity';
import PropertyRows from '../../../components/property/PropertyRows';
import LockedDrafts from '../../../components/report/LockedDrafts';

export default function ResidentHomeScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  const queryClient = useQueryClient();
  const properties = useProperties().data ?? [];
  const [first, ...others] = properties;
  const hasAlarm = properties.some(({ alarmOn }) => alarmOn);

  return (
    <Screen onRefresh={() => queryClient.invalidateQueries()}>
      <LockedDrafts />
      {hasAlarm && <ConfirmEmailOffer />}
      <MailNotice />
      <UnreadAlerts />
      <PropertyRows title={t('home.properties')} />
      {hasAlarm && <PermissionBanner />}
      {first && <NearbyActivity properties={[first, ...others]} />}
    </Screen>
  );
}
