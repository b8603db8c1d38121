import {
  EMPTY_JOB,
  type FieldErrors,
  type JobFields,
} from '@pestwatch/contract';
import { createContext, useCallback, useContext } from 'react';
import { useJobQueue, useLocalJob } from '../../store/jobQueue';
import { shownFields } from '../../sync/localJob';

export interface Report {
  jobId: string;
  problemsOf(fields: JobFields): FieldErrors;
}

export const ReportContext = createContext<Report>({
  jobId: '',
  problemsOf: () => ({}),
});

/** The queue is the form's state. Each field reads its own part, so typing redraws only that field. */
export function useReport<Selected>(
  select: (fields: JobFields, problems: FieldErrors) => Selected,
): Selected {
  const { jobId, problemsOf } = useContext(ReportContext);
  return useLocalJob(jobId, job => {
    const fields = job ? shownFields(job) : EMPTY_JOB;
    return select(fields, problemsOf(fields));
  });
}

type Patch = Partial<JobFields> | ((now: JobFields) => Partial<JobFields>);

export function useEditReport(): (patch: Patch) => void {
  const { jobId } = useContext(ReportContext);
  const queue = useJobQueue();
  return useCallback(
    patch => {
      const job = queue.get(jobId);
      if (!job) return;
      queue.edit(
        jobId,
        typeof patch === 'function' ? patch(shownFields(job)) : patch,
      );
    },
    [queue, jobId],
  );
}
