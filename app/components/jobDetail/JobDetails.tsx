import { canEditJob, type Job } from '@pestwatch/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../hooks/localJobs';
import { useLocalJob } from '../../store/jobQueue';
import { formatInstant } from '../../locales/dates';
import { useMe } from '../../store/session';
import { Screen, StaleNotice, Text } from '../controls';
import DetailHeader from '../header/DetailHeader';
import FireAntNotice from '../report/FireAntNotice';
import PublishDialog from '../report/PublishDialog';
import SyncPanel from '../report/SyncPanel';
import JobClosingActions from './JobClosingActions';
import JobFacts from './JobFacts';
import JobFiles from './JobFiles';
import JobMainActions from './JobMainActions';
import JobPlace from './JobPlace';
import JobRecordActions from './JobRecordActions';
import JobStatusNotice from './JobStatusNotice';
import JobVisits from './JobVisits';
import JobStatusPill from '../job/JobStatusPill';
import TextBlock from '../job/TextBlock';
import TypeAvatar from '../job/TypeAvatar';
import { useJobWords } from '../job/useJobWords';

interface Props {
  job: Job;
  /** Why this may not be the latest version. */
  error: Error | null;
  /** The server no longer has the job. */
  gone: boolean;
  onRefresh: () => Promise<unknown>;
}

export default function JobDetails({
  job,
  error,
  gone,
  onRefresh,
}: Props): ReactElement {
  const { t } = useTranslation('jobs');
  const { membership } = useMe();
  const words = useJobWords(job);
  const [publishing, setPublishing] = useState(false);
  const pending = useLocalJob(job.id, local => local?.pending);
  const { kind } = useSyncStatus(job.id);
  const mayEdit = membership !== null && canEditJob(membership, job);
  const hasActions = mayEdit && pending !== 'delete';
  // In these states it would be wrong to say that the job is ready to publish, or filed.
  const inDoubt =
    gone ||
    !!pending ||
    (job.status === 'draft' && (kind === 'attention' || kind === 'unsaved'));

  return (
    <Screen
      onRefresh={onRefresh}
      footer={
        (hasActions || job.status !== 'draft') && (
          <JobMainActions
            job={job}
            mayEdit={mayEdit}
            onPublish={() => setPublishing(true)}
          />
        )
      }
    >
      <DetailHeader
        title={words.title}
        subtitle={words.place}
        avatar={<TypeAvatar type={job.type} />}
        status={<JobStatusPill job={job} />}
      />
      <StaleNotice error={error} onRetry={onRefresh} />
      <SyncPanel jobId={job.id} />
      {!inDoubt && <JobStatusNotice job={job} />}
      <FireAntNotice species={job.species} alsoFound={job.alsoFound} />
      <JobRecordActions job={job} />
      <JobFiles job={job} />
      <JobFacts job={job} />
      <TextBlock title={t('field.notes')} text={job.notes} />
      <JobPlace job={job} />
      <JobVisits job={job} />
      {hasActions && <JobClosingActions job={job} />}
      <Text variant="caption" tone="muted" center>
        {t('detail.updatedAt', { at: formatInstant(job.updatedAt) })}
        {!mayEdit && `\n${t('detail.readOnly')}`}
      </Text>
      {publishing && (
        <PublishDialog jobId={job.id} onClose={() => setPublishing(false)} />
      )}
    </Screen>
  );
}
