import { canEditJob, type Job } from '@pestwatch/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatInstant } from '../../locales/dates';
import { useMe } from '../../store/session';
import { Screen, StaleNotice, Text } from '../controls';
import DetailHeader from '../header/DetailHeader';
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
  onRefresh: () => Promise<unknown>;
}

export default function JobDetails({
  job,
  error,
  onRefresh,
}: Props): ReactElement {
  const { t } = useTranslation('jobs');
  const { membership } = useMe();
  const words = useJobWords(job);
  const [publishing, setPublishing] = useState(false);
  const mayEdit = membership !== null && canEditJob(membership, job);

  return (
    <Screen
      onRefresh={onRefresh}
      footer={
        mayEdit && (
          <JobMainActions job={job} onPublish={() => setPublishing(true)} />
        )
      }
    >
      <DetailHeader
        title={words.title}
        subtitle={words.place}
        avatar={<TypeAvatar type={job.type} />}
        status={<JobStatusPill status={job.status} />}
      />
      <StaleNotice error={error} onRetry={onRefresh} />
      <SyncPanel jobId={job.id} />
      <JobStatusNotice job={job} />
      <JobRecordActions job={job} />
      <JobFiles job={job} />
      <JobFacts job={job} />
      <TextBlock title={t('field.notes')} text={job.notes} />
      <JobPlace job={job} />
      <JobVisits job={job} />
      {mayEdit && <JobClosingActions job={job} />}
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
