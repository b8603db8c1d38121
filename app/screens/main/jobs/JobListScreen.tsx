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
import { EmptyState, PagedList, Screen } from '../../../components/controls';
import JobCard from '../../../components/job/JobCard';
import JobFilterBar from '../../../components/job/JobFilterBar';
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
  const filters = useMemo(() => ({ ...others, status }), [others, status]);
  const setFilters = (next: JobFilter): void => {
    setOthers(next);
    navigation.dispatch(CommonActions.setParams({ status: next.status }));
  };
  const { query, jobs } = useListedJobs(filters);

  const empty = isFiltered(filters) ? (
    <EmptyState
      icon="filter"
      title={t('list.noMatch')}
      message={t('list.noMatchHint')}
      action={{ label: t('list.showAll'), onPress: () => setFilters({}) }}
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
        header={<JobFilterBar filters={filters} onChange={setFilters} />}
        empty={empty}
        offlineMessage={t('records:list.offline')}
      />
    </Screen>
  );
}
