import type { Job } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntityCard } from '../controls';
import StandingPill from '../report/StandingPill';
import JobStatusPill from './JobStatusPill';
import TypeAvatar from './TypeAvatar';
import { useJobWords } from './useJobWords';

interface Props {
  job: Job;
}

function JobCard({ job }: Props): ReactElement {
  const { t } = useTranslation('jobs');
  const navigation = useNavigation();
  const words = useJobWords(job);
  return (
    <EntityCard
      title={words.title}
      subtitle={words.place}
      leading={<TypeAvatar type={job.type} />}
      trailing={<JobStatusPill status={job.status} />}
      tiles={[
        { caption: t('field.date'), value: words.date },
        { caption: t('field.severity'), value: words.severity },
        { caption: t('field.inspector'), value: words.inspector },
      ]}
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
    >
      <StandingPill jobId={job.id} hideSynced={job.status !== 'draft'} />
    </EntityCard>
  );
}

export default memo(JobCard);
