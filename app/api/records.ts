import {
  reportFileName,
  type HistoryEntry,
  type Job,
} from '@pestwatch/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { shareFile } from '../device/shareFile';
import type { JobFilter } from '../sync/jobListing';
import { api } from './client';
import { usePagedQuery, type PagedQuery } from './paging';

export type Sharing = UseMutationResult<void, Error, void>;

export function useJobHistory(jobId: string): PagedQuery<HistoryEntry> {
  return usePagedQuery<HistoryEntry>({
    queryKey: ['jobs', 'history', jobId],
    path: `/jobs/${jobId}/history`,
  });
}

function useSharedDownload(
  name: string,
  mime: string,
  path: string,
  params?: object,
): Sharing {
  return useMutation({
    async mutationFn() {
      const { bytes } = await api.download(path, { params });
      await shareFile({ name, mime, bytes });
    },
  });
}

export function useShareReport(job: Job): Sharing {
  return useSharedDownload(
    reportFileName(job),
    'application/pdf',
    `/jobs/${job.id}/report.pdf`,
  );
}

export function useShareExport(filter: JobFilter, today: string): Sharing {
  return useSharedDownload(
    `jobs-${today}.csv`,
    'text/csv',
    '/jobs/export.csv',
    filter,
  );
}
