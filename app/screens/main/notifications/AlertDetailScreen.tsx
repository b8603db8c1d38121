import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlert } from '../../../api/alerts';
import InfestationDetail from '../../../components/alerts/InfestationDetail';
import {
  Button,
  EmptyState,
  QueryView,
  Screen,
} from '../../../components/controls';
import type { ScreenProps } from '../../../types/navigation';

export default function AlertDetailScreen({
  navigation,
  route,
}: ScreenProps<'AlertDetail'>): ReactElement {
  const { t } = useTranslation('alerts');
  const query = useAlert(route.params.alertId);
  const { job, propertyId } = query.data ?? {};

  const requestButton = job && (
    <Button
      label={t('detail.requestInspection')}
      onPress={() =>
        navigation.navigate('RequestForm', {
          businessId: job.company.id,
          propertyId: propertyId ?? undefined,
        })
      }
    />
  );

  return (
    <Screen footer={requestButton} onRefresh={query.refetch}>
      <QueryView query={query}>
        {alert =>
          alert.job ? (
            <InfestationDetail alert={alert} job={alert.job} />
          ) : (
            <EmptyState
              icon="ban"
              title={t('withdrawn.title', { property: alert.propertyLabel })}
              message={t('withdrawn.body')}
              action={{
                label: t('detail.search'),
                onPress: () => navigation.navigate('Search'),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
