import { z } from 'zod';
import { pageOf, pageQuery, timestamp, uuid } from './fields';
import { LIMITS } from './limits';
import { publicJob } from './publicJobs';
import { requestSide, requestStatus } from './requests';

export const alert = z.object({
  id: z.string(),
  userId: z.string(),
  kind: z.enum(['infestation', 'request', 'news']),
  read: z.boolean(),
  /** The job has since been archived or hidden, and `job` is null. */
  withdrawn: z.boolean(),
  createdAt: timestamp,

  jobId: z.string().nullable(),
  job: publicJob.nullable(),
  propertyId: z.string().nullable(),
  propertyLabel: z.string().nullable(),
  /** From the property to the job's grid point, roughly. Null once either has been moved out of any alarm's reach. */
  distanceKm: z.number().nullable(),

  requestId: z.string().nullable(),
  /** The move that the alert announces, the reader's side, and the other side's name. */
  request: z
    .object({
      status: requestStatus,
      side: requestSide,
      otherParty: z.string(),
      scheduledAt: timestamp.nullable(),
    })
    .nullable(),

  articleId: z.string().nullable(),
  articleTitle: z.string().nullable(),
});
export type Alert = z.infer<typeof alert>;

export const alertListQuery = pageQuery.extend({
  since: z.iso
    .datetime({ offset: true, error: 'Give a date and time.' })
    .optional(),
  unread: z.stringbool('Unread is true or false.').optional(),
});
export type AlertListQuery = z.infer<typeof alertListQuery>;

export const alertPage = pageOf(alert).extend({ unreadCount: z.number() });
export type AlertPage = z.infer<typeof alertPage>;

/** Without ids, every alert is marked. */
export const markReadInput = z.object({
  ids: z.array(uuid).max(LIMITS.pageMax).optional(),
});

/** The close code of `/alerts/live` when the session has ended, so there is no use in reconnecting. */
export const LIVE_SESSION_ENDED = 4401;
