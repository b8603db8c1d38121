import type { JobFields } from '@pestwatch/contract';
import { useState } from 'react';
import { jobsOnPhone } from '../../api/jobsOnPhone';
import { useJobQueue } from '../../store/jobQueue';
import { useMe } from '../../store/session';
import { shownFields } from '../../sync/localJob';

/**
 * Values from the filed jobs that this phone has: the user's own first, then colleagues', latest first.
 * They are read once, so that shortcuts do not move under the finger.
 */
export function useRecentValues(
  valuesOf: (job: JobFields) => (string | null | undefined)[],
): string[] {
  const queue = useJobQueue();
  const userId = useMe().user.id;
  const [values] = useState(() => {
    const filed = jobsOnPhone().filter(job => job.status !== 'draft');
    const jobs = [
      ...queue
        .list()
        .filter(job => job.pending === 'file')
        .map(shownFields)
        .reverse(),
      ...filed.filter(job => job.inspectorId === userId),
      ...filed,
    ];
    const texts = jobs.flatMap(valuesOf).map(value => value?.trim() ?? '');
    return [...new Set(texts)].filter(Boolean);
  });
  return values;
}
