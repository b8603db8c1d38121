import { useTranslation } from 'react-i18next';
import { useLocalJob } from '../../store/jobQueue';
import { shownFields } from '../../sync/localJob';
import { clashes, syncStatusOf, type Trouble } from '../../sync/syncStatus';
import { usePartWords } from './usePartWords';

export interface TroubleWords {
  trouble: Trouble;
  title: string;
  message: string;
  /** A few words for the form's footer. */
  summary: string;
}

/** Why a job needs attention, naming the fields or files concerned. Null when it needs none. */
export function useTroubleWords(jobId: string): TroubleWords | null {
  const { t } = useTranslation('report');
  const { labelOf, describeProblems, describeChanges } = usePartWords();

  return useLocalJob(jobId, job => {
    const sync = syncStatusOf(job);
    if (!job || sync.kind !== 'attention') return null;
    const { trouble } = sync;
    const { cancelled, refusal } = job;
    const shown = shownFields(job);
    const names = {
      fields: clashes(job)
        .map(part => labelOf(part, shown))
        .join(', '),
      file: job.queued.files.find(file => file.refusal)?.name,
      message: describeProblems(refusal?.fields ?? {}, shown) || sync.message,
      changes: cancelled && describeChanges(cancelled, shown),
    };
    const title =
      cancelled && trouble === 'cancelled'
        ? t(`sync.cancelled.${cancelled.action}`)
        : t('sync.attention');
    return {
      trouble,
      title,
      message: t(`sync.trouble.${trouble}`, names),
      summary: t(`sync.summary.${trouble}`, { ...names, title }),
    };
  });
}
