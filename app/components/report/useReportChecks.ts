import {
  requiredCompleteness,
  type FieldErrors,
  type JobFields,
  type Completeness,
} from '@pestwatch/contract';
import { useMemo, useState } from 'react';
import { useCatalogue } from '../../api/catalogue';
import { useJobQueue, useLocalJob } from '../../store/jobQueue';
import { useBusinessToday } from '../../hooks/localJobs';
import { shownFields, statusOf } from '../../sync/localJob';
import { formProblems } from './formProblems';
import type { Report } from './reportContext';

interface ReportChecks {
  report: Report;
  /** Shows what is missing for this level of completeness from now on, and gives it. */
  check(level?: Completeness): FieldErrors;
}

export function useReportChecks(jobId: string): ReportChecks {
  const queue = useJobQueue();
  const { catalogue } = useCatalogue();
  const today = useBusinessToday();
  const least = useLocalJob(jobId, job =>
    job
      ? requiredCompleteness({
          status: statusOf(job),
          publishedAt: job.server?.publishedAt ?? null,
        })
      : 'draft',
  );
  const [asked, setAsked] = useState<Completeness>('draft');
  // A job on which nothing was found has no Publish button, so what publishing lacks no longer matters.
  const nothingFound = useLocalJob(
    jobId,
    job => !!job && shownFields(job).nothingFound,
  );
  const shown =
    least !== 'draft' || (nothingFound && asked === 'public') ? least : asked;

  const report = useMemo((): Report => {
    // Every field asks after every keystroke, and they share one answer.
    const answers = new WeakMap<JobFields, FieldErrors>();
    return {
      jobId,
      problemsOf(fields) {
        const problems =
          answers.get(fields) ??
          formProblems(fields, shown, catalogue, today());
        answers.set(fields, problems);
        return problems;
      },
    };
  }, [jobId, shown, catalogue, today]);

  return {
    report,
    check(level = least) {
      setAsked(level);
      const job = queue.get(jobId);
      return job
        ? formProblems(shownFields(job), level, catalogue, today())
        : {};
    },
  };
}
