import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode } from '../../../api/errors';
import { useRequest } from '../../../api/requests';
import { EmptyState, QueryView, Screen } from '../../../components/controls';
import RequestDetails from '../../../components/request/RequestDetails';
import type { ScreenProps } from '../../../types/navigation';

export default function RequestDetailScreen({
  route,
}: ScreenProps<'RequestDetail'>): ReactElement {
  const { t } = useTranslation('requests');
  const query = useRequest(route.params.requestId);
  return (
    <Screen onRefresh={query.refetch}>
      {hasCode(query.error, 'not_found') ? (
        <EmptyState
          icon="calendar-xmark"
          title={t('detail.gone')}
          message={t('detail.goneHint')}
        />
      ) : (
        <QueryView query={query}>
          {request => <RequestDetails key={request.id} request={request} />}
        </QueryView>
      )}
    </Screen>
  );
}
