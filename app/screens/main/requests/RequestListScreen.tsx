import { requestStatus, type RequestStatus } from '@pestwatch/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestList } from '../../../api/requests';
import {
  EmptyState,
  FilterPills,
  PagedList,
  Screen,
} from '../../../components/controls';
import RequestCard from '../../../components/request/RequestCard';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import type { ScreenProps } from '../../../types/navigation';

export default function RequestListScreen({
  route,
}: ScreenProps<'Requests'>): ReactElement {
  const { t } = useTranslation(['requests', 'common']);
  const { side } = route.params;
  const [status, setStatus] = useState<RequestStatus | null>(null);
  const query = useRequestList(side, status ?? undefined);
  useScreenTitle(t(`list.title.${side}`));

  return (
    <Screen scroll={false} padded={false}>
      <PagedList
        query={query}
        renderItem={request => <RequestCard request={request} side={side} />}
        header={
          <FilterPills
            label={t('list.status')}
            value={status}
            options={[
              { value: null, label: t('common:all') },
              ...requestStatus.options.map(value => ({
                value,
                label: t(`status.${value}`),
              })),
            ]}
            onChange={setStatus}
          />
        }
        empty={
          <EmptyState
            icon="calendar-check"
            title={t(status ? 'list.noMatch' : 'list.empty')}
            message={t(`list.emptyHint.${side}`)}
          />
        }
      />
    </Screen>
  );
}
