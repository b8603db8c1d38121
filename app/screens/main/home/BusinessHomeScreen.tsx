import type { Job } from '@pestwatch/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlan } from '../../../api/billing';
import { useRecentJobs } from '../../../api/jobs';
import { itemsOf } from '../../../api/paging';
import { useOpenRequestCount } from '../../../api/requests';
import { useStats } from '../../../api/stats';
import {
  Button,
  ErrorNotice,
  LoadingState,
  Screen,
  StaleNotice,
} from '../../../components/controls';
import ConfirmEmailOffer from '../../../components/account/ConfirmEmailOffer';
import BusinessIdentity from '../../../components/home/BusinessIdentity';
import BusinessShortcuts from '../../../components/home/BusinessShortcuts';
import FirstSteps from '../../../components/home/FirstSteps';
import JobsBlock from '../../../components/home/JobsBlock';
import MonthFigures from '../../../components/home/MonthFigures';
import JobRow from '../../../components/job/JobRow';
import JobStatusPill from '../../../components/job/JobStatusPill';
import ClockNotice from '../../../components/report/ClockNotice';
import PublishDialog from '../../../components/report/PublishDialog';
import SyncPill from '../../../components/job/SyncPill';
import {
  useJobsWithLocalWork,
  useReadyDrafts,
  useUnsentJobs,
} from '../../../hooks/localJobs';
import { useMe } from '../../../store/session';

export default function BusinessHomeScreen(): ReactElement {
  const { t } = useTranslation('jobs');
  const { user, membership } = useMe();
  const stats = useStats();
  const plan = usePlan();
  const openRequests = useOpenRequestCount('business');
  const recent = useRecentJobs();
  const drafts = useRecentJobs({
    status: 'draft',
    inspectorId: membership?.role === 'owner' ? undefined : user.id,
  });
  const [publishingId, setPublishingId] = useState<string | null>(null);

  const unsent = useUnsentJobs();
  const ready = useReadyDrafts(
    useMemo(() => itemsOf(drafts.data), [drafts.data]),
  );
  const jobs = useJobsWithLocalWork(
    useMemo(() => itemsOf(recent.data), [recent.data]),
  );
  const isSent = (job: Job): boolean => !unsent.some(({ id }) => id === job.id);

  const queries = [stats, plan, openRequests, recent, drafts];
  const error = queries.find(query => query.error)?.error;
  const refresh = (): Promise<unknown> =>
    Promise.all(queries.map(query => query.refetch()));
  const Problem = recent.data ? StaleNotice : ErrorNotice;

  return (
    <Screen onRefresh={refresh}>
      <BusinessIdentity />
      <Problem error={error} onRetry={refresh} />
      <ClockNotice />
      <JobsBlock
        title={t('home.unsent', { count: unsent.length })}
        jobs={unsent}
        renderJob={job => (
          <JobRow
            key={job.id}
            job={job}
            trailing={<SyncPill jobId={job.id} />}
          />
        )}
      />
      <MonthFigures stats={stats.data} openRequests={openRequests.data} />
      <BusinessShortcuts />
      <ConfirmEmailOffer />
      <JobsBlock
        title={t('home.ready')}
        status="draft"
        jobs={ready.filter(isSent)}
        renderJob={job => (
          <JobRow
            key={job.id}
            job={job}
            control={
              <Button
                compact
                label={t('action.publish')}
                onPress={() => setPublishingId(job.id)}
              />
            }
          />
        )}
      />
      <JobsBlock
        title={t('home.recent')}
        jobs={jobs.filter(isSent)}
        renderJob={job => (
          <JobRow
            key={job.id}
            job={job}
            trailing={<JobStatusPill job={job} />}
          />
        )}
      />
      {jobs.length === 0 && recent.data && <FirstSteps />}
      {recent.isLoading && <LoadingState />}
      {!!publishingId && (
        <PublishDialog
          jobId={publishingId}
          onClose={() => setPublishingId(null)}
        />
      )}
    </Screen>
  );
}
