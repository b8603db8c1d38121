import { z } from 'zod';
import { timestamp } from './fields';

/** Stands in for the name of an account that has been deleted. */
export const FORMER_MEMBER = 'Former member';

/** Null is an empty field. */
const changedValue = z.union([
  z.string().nullable(),
  z.boolean(),
  z.array(z.string()),
]);
export type ChangedValue = z.infer<typeof changedValue>;

const jobChange = z.object({
  /** A job's field, `details.<id>`, `treatmentRecord.<id>`, `pin`, `status` or `file`. A file's name is `to` when it was added, and `from` when removed. */
  field: z.string(),
  from: changedValue,
  to: changedValue,
});
export type JobChange = z.infer<typeof jobChange>;

/** What one person changed in one sitting. The oldest entry is the job's start, whose `status` comes from null. */
export const historyEntry = z.object({
  id: z.string(),
  /** Null once the account is deleted. */
  userId: z.string().nullable(),
  userName: z.string(),
  changedAt: timestamp,
  changes: z.array(jobChange),
});
export type HistoryEntry = z.infer<typeof historyEntry>;
