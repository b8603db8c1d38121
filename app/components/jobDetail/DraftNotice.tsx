import type { Job } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import { useBusinessToday } from '../../hooks/localJobs';
import { Notice } from '../controls';
import { formProblems } from '../report/formProblems';
import { usePartWords } from '../report/usePartWords';

/** Whether a draft can be published, and if not, what it lacks. */
export default function DraftNotice({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('jobs');
  const { catalogue } = useCatalogue();
  const today = useBusinessToday();
  const { describeProblems } = usePartWords();
  const problems = formProblems(job, 'public', catalogue, today());
  return Object.keys(problems).length === 0 ? (
    <Notice
      tone="accent"
      title={t('home.ready')}
      message={t('detail.readyHint')}
    />
  ) : (
    <Notice
      tone="warning"
      icon="pen"
      title={t('detail.unfinished')}
      message={describeProblems(problems, job)}
    />
  );
}
