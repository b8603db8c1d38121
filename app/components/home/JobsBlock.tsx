import type { Job, JobStatus } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../controls';

interface Props {
  title: string;
  jobs: Job[];
  /** The filter under which the job list shows the rest. */
  status?: JobStatus;
  renderJob: (job: Job) => ReactElement;
}

const SHOWN = 5;

/** The first few of some jobs, or nothing when there are none. */
export default function JobsBlock({
  title,
  jobs,
  status,
  renderJob,
}: Props): ReactElement | null {
  const { t } = useTranslation('jobs');
  const { navigate } = useNavigation();
  if (jobs.length === 0) return null;
  const seeAll = {
    label: t('home.seeAll'),
    onPress: () =>
      navigate('Tabs', {
        screen: 'JobsTab',
        params: { status, visit: String(Date.now()) },
      }),
  };
  return (
    <Section title={title} action={jobs.length > SHOWN ? seeAll : undefined}>
      {jobs.slice(0, SHOWN).map(renderJob)}
    </Section>
  );
}
