import type { Job } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useCatalogue } from '../../api/catalogue';
import { StatRow } from '../controls';
import { useJobWords } from './useJobWords';

interface Props {
  job: Job;
  trailing?: ReactNode;
  control?: ReactNode;
}

/** A job inside a block. It opens the job. */
export default function JobRow({ job, ...extras }: Props): ReactElement {
  const navigation = useNavigation();
  const { typeColor } = useCatalogue();
  const words = useJobWords(job);
  return (
    <StatRow
      color={typeColor(job.type)}
      caption={job.jobDate ? words.date : undefined}
      value={words.title}
      detail={words.clientAndPlace}
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
      {...extras}
    />
  );
}
