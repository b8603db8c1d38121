import type { Job, JobStatus } from '@pestwatch/contract';
import {
  CommonActions,
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesFilter, type JobFilter } from '../../../sync/jobListing';
import { useJobList, useRecentJobs } from '../../../api/jobs';
import { itemsOf } from '../../../api/paging';
import { EmptyState, PagedList, Screen } from '../../../components/controls';
import JobCard from '../../../components/job/JobCard';
import JobFilterBar from '../../../components/job/JobFilterBar';
import { useJobsWithLocalWork } from '../../../hooks/localJobs';
import type { TabParams } from '../../../types/navigation';

const renderJob = (job: Job): ReactElement => <JobCard job={job} />;

export default function JobListScreen(): ReactElement {
  const { params } = useRoute<RouteProp<TabParams, 'JobsTab'>>();
  // The status lives in the route, so that Home can open the list on its drafts.
  return <JobList key={params?.visit} status={params?.status} />;
}

function JobList({ status }: { status?: JobStatus }): ReactElement {
  const { t } = useTranslation('jobs');
  const navigation = useNavigation();
  const [others, setOthers] = useState<JobFilter>({});
  const filters = useMemo(() => ({ ...others, status }), [others, status]);
  const setFilters = (next: JobFilter): void => {
    setOthers(next);
    navigation.dispatch(CommonActions.setParams({ status: next.status }));
  };
  const query = useJobList(filters);
  const recent = useRecentJobs().data;
  // Until the server answers, and when it cannot, the recent jobs on the phone stand in.
  const loaded = useMemo(
    () =>
      query.data
        ? itemsOf(query.data)
        : itemsOf(recent).filter(job => matchesFilter(job, filters)),
    [query.data, recent, filters],
  );
  const jobs = useJobsWithLocalWork(loaded, filters);

  const empty = Object.values(filters).some(Boolean) ? (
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
      />
    </Screen>
  );
}
