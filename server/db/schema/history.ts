import type { JobChange } from '@pestwatch/contract';
import type { Json } from '../columns';

export interface JobHistoryTable {
  jobId: string;
  /** Counts a job's entries from 1. */
  number: number;
  /** Stays when the account is deleted. */
  userId: string;
  /** The time of the sitting's last change. */
  changedAt: string;
  changes: Json<JobChange[]>;
}

/** A closed business whose jobs are being cleared, and the list position of the last one done. */
export interface JobsToClearTable {
  businessId: string;
  listDate: string;
  createdAt: string;
  id: string;
}

export interface HistoryTables {
  jobHistory: JobHistoryTable;
  jobsToClear: JobsToClearTable;
}
