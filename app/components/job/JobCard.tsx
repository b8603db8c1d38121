import type { Job } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../hooks/localJobs';
import { EntityCard } from '../controls';
import SyncPill from './SyncPill';
import JobStatusPill from './JobStatusPill';
import { SEVERITY_TONES } from './jobTones';
import TypeAvatar from './TypeAvatar';
import { useJobWords } from './useJobWords';

interface Props {
  job: Job;
}

function JobCard({ job }: Props): ReactElement {
  const { t } = useTranslation('jobs');
  const navigation = useNavigation();
  const words = useJobWords(job);
  const synced = useSyncStatus(job.id).kind === 'synced';
  return (
    <EntityCard
      title={words.title}
      subtitle={words.clientAndPlace}
      leading={<TypeAvatar type={job.type} />}
      trailing={<JobStatusPill job={job} synced={synced} />}
      tiles={[
        job.jobDate && { value: words.date },
        job.severity && {
          value: t('list.severity', { severity: words.severity }),
          tone: SEVERITY_TONES[job.severity],
        },
        { value: words.inspector },
      ].filter(fact => !!fact)}
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
    >
      {!synced && <SyncPill jobId={job.id} />}
    </EntityCard>
  );
}

export default memo(JobCard);
