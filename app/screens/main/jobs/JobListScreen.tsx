import type { Job, JobStatus } from '@pestwatch/contract';
import {
  CommonActions,
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isFiltered, type JobFilter } from '../../../sync/jobListing';
import { isUnreachable } from '../../../api/errors';
import { EmptyState, PagedList, Screen } from '../../../components/controls';
import JobCard from '../../../components/job/JobCard';
import JobFilterBar from '../../../components/job/JobFilterBar';
import { useAfterPause } from '../../../hooks/useAfterPause';
import { useListedJobs } from '../../../hooks/useListedJobs';
import type { TabParams } from '../../../types/navigation';

const renderJob = (job: Job): ReactElement => <JobCard job={job} />;

export default function JobListScreen(): ReactElement {
  const { params } = useRoute<RouteProp<TabParams, 'JobsTab'>>();
  // The status lives in the route, so that Home can open the list on its drafts.
  return <JobList key={params?.visit} status={params?.status} />;
}

function JobList({ status }: { status?: JobStatus }): ReactElement {
  const { t } = useTranslation(['jobs', 'records']);
  const navigation = useNavigation();
  const [others, setOthers] = useState<JobFilter>({});
  const [typed, setTyped] = useState('');
  const q = useAfterPause(typed.trim()) || undefined;
  const filters = useMemo(
    () => ({ ...others, status, q }),
    [others, status, q],
  );
  const setFilters = (next: JobFilter): void => {
    setOthers(next);
    navigation.dispatch(CommonActions.setParams({ status: next.status }));
  };
  const { query, jobs } = useListedJobs(filters);
  const offline = isUnreachable(query.error);

  const showAll = {
    label: t('list.showAll'),
    onPress() {
      setTyped('');
      setFilters({});
    },
  };
  const empty = offline ? (
    <EmptyState
      icon="wifi"
      title={t('records:list.noneOnPhone')}
      message={t('records:list.noneOnPhoneHint')}
      action={isFiltered(filters) ? showAll : undefined}
    />
  ) : isFiltered(filters) ? (
    <EmptyState
      icon="filter"
      title={t('list.noMatch')}
      message={t(q ? 'records:list.noWordsHint' : 'list.noMatchHint')}
      action={showAll}
    />
  ) : (
    <EmptyState
      icon="clipboard-list"
      title={t('list.empty')}
      message={t('list.emptyHint')}
      action={{
        label: t('home.firstReport'),
        onPress: () => navigation.navigate('ReportForm'),
      }}
    />
  );

  return (
    <Screen scroll={false} padded={false}>
      <PagedList
        query={query}
        items={jobs}
        renderItem={renderJob}
        header={
          <JobFilterBar
            filters={filters}
            onChange={setFilters}
            typed={typed}
            onType={setTyped}
            searching={query.isLoading && jobs.length > 0}
          />
        }
        empty={empty}
        offlineMessage={t(
          q ? 'records:list.offlineSearch' : 'records:list.offline',
        )}
      />
    </Screen>
  );
}
