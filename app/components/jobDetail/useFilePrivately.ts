import type { Job } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import { useBusinessToday } from '../../hooks/localJobs';
import { useJobQueue } from '../../store/jobQueue';
import { confirm } from '../controls';
import { askToPerform } from '../report/askToPerform';
import { formProblems } from '../report/formProblems';
import { usePartWords } from '../report/usePartWords';

/** Asks to file the draft, or says what it lacks and leads to the form. */
export function useFilePrivately(job: Job): () => Promise<void> {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  const queue = useJobQueue();
  const { catalogue } = useCatalogue();
  const today = useBusinessToday();
  const { describeProblems } = usePartWords();

  return async () => {
    const problems = formProblems(job, 'private', catalogue, today());
    if (Object.keys(problems).length === 0)
      return void askToPerform(queue, 'file', queue.snapshot(job));
    const edit = await confirm({
      title: t('publish.incomplete'),
      message: describeProblems(problems, job),
      confirmLabel: t('sync.edit'),
    });
    if (edit) navigation.navigate('ReportForm', { jobId: job.id });
  };
}
