import { isMeantPrivate, type Job } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import { useBusinessToday } from '../../hooks/localJobs';
import { Notice } from '../controls';
import { formProblems } from '../report/formProblems';
import { usePartWords } from '../report/usePartWords';

/** Whether a draft can be published or filed, and if not, what it lacks. */
export default function DraftNotice({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('jobs');
  const { catalogue } = useCatalogue();
  const today = useBusinessToday();
  const { describeProblems } = usePartWords();
  const meant = isMeantPrivate(job) ? 'private' : 'public';
  const problems = formProblems(job, meant, catalogue, today());
  return Object.keys(problems).length === 0 ? (
    <Notice
      tone="accent"
      title={t(`detail.draft.${meant}.ready`)}
      message={t(`detail.draft.${meant}.readyHint`)}
    />
  ) : (
    <Notice
      tone="warning"
      icon="pen"
      title={t(`detail.draft.${meant}.unfinished`)}
      message={describeProblems(problems, job)}
    />
  );
}
