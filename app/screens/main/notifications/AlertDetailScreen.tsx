import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeAlert } from '../../../alerts/describeAlert';
import { useAlert } from '../../../api/alerts';
import InfestationDetail from '../../../components/alerts/InfestationDetail';
import { kindIcon } from '../../../components/alerts/kindIcon';
import usePestName from '../../../components/alerts/usePestName';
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
  const pestName = usePestName();
  const query = useAlert(route.params.alertId);
  const infestation = query.data?.kind === 'infestation' ? query.data : null;
  const company = infestation?.job?.company;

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
  const search = infestation && {
    label: t('detail.search'),
    onPress: () =>
      navigation.navigate('Search', { propertyId: infestation.propertyId }),
  };

  return (
    <Screen footer={requestButton} onRefresh={query.refetch}>
      <QueryView query={query}>
        {alert => {
          if (infestation?.job)
            return (
              <InfestationDetail alert={infestation} job={infestation.job} />
            );
          const { title, body } = describeAlert(alert, pestName);
          return (
            <EmptyState
              icon={alert.withdrawn ? 'ban' : kindIcon(alert.kind)}
              title={title}
              message={body}
              action={search ?? undefined}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
