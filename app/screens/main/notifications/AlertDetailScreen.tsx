import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { markAlertsRead, useAlert } from '../../../api/alerts';
import InfestationDetail from '../../../components/alerts/InfestationDetail';
import PlainAlert from '../../../components/alerts/PlainAlert';
import { Button, QueryView, Screen } from '../../../components/controls';
import type { ScreenProps } from '../../../types/navigation';

export default function AlertDetailScreen({
  navigation,
  route,
}: ScreenProps<'AlertDetail'>): ReactElement {
  const { t } = useTranslation('alerts');
  const { alertId } = route.params;
  const query = useAlert(alertId, { follow: useIsFocused() });
  const infestation = query.data?.kind === 'infestation' ? query.data : null;
  const company = infestation?.job?.company;

  // A mail's link comes straight here. Offline, the alert simply stays unread.
  const isUnread = query.data?.read === false;
  useEffect(() => {
    if (isUnread) markAlertsRead([alertId]).catch(() => undefined);
  }, [isUnread, alertId]);

  const requestButton = company && !company.closed && (
    <Button
      label={t('detail.requestInspection')}
      onPress={() =>
        navigation.navigate('RequestForm', {
          businessId: company.id,
          propertyId: infestation.propertyId,
        })
      }
    />
  );

  return (
    <Screen footer={requestButton} onRefresh={query.refetch}>
      <QueryView query={query}>
        {alert =>
          infestation?.job ? (
            <InfestationDetail alert={infestation} job={infestation.job} />
          ) : (
            <PlainAlert alert={alert} />
          )
        }
      </QueryView>
    </Screen>
  );
}
