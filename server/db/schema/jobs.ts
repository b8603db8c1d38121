import type { JobFields, JobStatus } from '@pestwatch/contract';
import type { ColumnType, Selectable } from 'kysely';
import type { Json } from '../columns';

/** Each of a job's fields is a column. Lists and records are stored as JSON. */
type FieldColumns = {
  [Name in keyof JobFields]: JobFields[Name] extends object
    ? Json<JobFields[Name]>
    : JobFields[Name];
};

export interface JobTable extends FieldColumns {
  id: string;
  businessId: string;
  inspectorId: string | null;
  suburb: string | null;
  /** A deleted draft stays as an empty row, so that its id cannot be saved again. */
  status: JobStatus | 'deleted';
  hiddenReason: string | null;
  hiddenAt: string | null;
  version: number;
  attachmentCount: number;
  publishedAt: string | null;
  createdAt: string;
  updatedAt: string;
  /** Where the job sits in the list: its date, or while it has none, the day it was started. */
  listDate: string;
  /** The grid cell, and two more keys of it for other indexes (map/cells.ts). All are null for a draft. */
  cell: number | null;
  eraCell: number | null;
  mapKey: number | null;
  /** The contract's `indexedWords`, which only SQL reads. */
  searchWords: ColumnType<never, string, string>;
}
export type JobRow = Selectable<JobTable>;

export interface AttachmentTable {
  jobId: string;
  id: string;
  /** Null once the file is removed. The row stays, so that a late upload cannot bring it back. */
  fileKey: string | null;
  position: number;
  name: string;
  mime: string;
  sizeBytes: number;
}

/** How many jobs of a type lie in a square of the map. */
export interface AreaCountTable {
  /** `public` counts published jobs; a business's id counts all of its own but drafts. */
  scope: string;
  level: number;
  area: number;
  type: string;
  count: number;
  /** Sums of the jobs' cells, which give their middle. */
  rowSum: number;
  columnSum: number;
}

/** How many of a business's published and archived jobs of a month have a value. */
export interface JobTallyTable {
  businessId: string;
  facet: 'kind' | 'severity' | 'inspector' | 'suburb';
  month: string;
  value: string;
  count: number;
}

export interface LooseFileTable {
  key: string;
  listedAt: string;
  doomed: boolean;
  /** Set only for a picture that waits for its article. */
  mime: string | null;
}

export interface JobTables {
  jobs: JobTable;
  attachments: AttachmentTable;
  areaCounts: AreaCountTable;
  jobTallies: JobTallyTable;
  looseFiles: LooseFileTable;
}
