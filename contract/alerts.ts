import { z } from 'zod';
import { findReportType, findSpecies } from './catalogue';
import type { Catalogue } from './catalogue';
import { pageOf, pageQuery, timestamp, uuid } from './fields';
import { LIMITS } from './limits';
import { publicJob } from './publicJobs';
import { requestSide, requestStatus } from './requests';

export const alertKind = z.enum([
  'infestation',
  'request',
  'membership',
  'moderation',
  'news',
]);
export type AlertKind = z.infer<typeof alertKind>;

export const mailedKind = alertKind.exclude(
  ['news'],
  'This kind of alert is not mailed.',
);
export type MailedKind = z.infer<typeof mailedKind>;

/** A request as one move left it. Alerts from the first release lack the optional fields. */
const requestMove = z.object({
  status: requestStatus,
  /** The reader's side. The other side made the move. */
  side: requestSide,
  /** Empty when the resident has deleted their account. */
  otherParty: z.string(),
  scheduledAt: timestamp.nullable(),
  /** The business's. */
  timeZone: z.string().optional(),
  note: z.string().optional(),
  rescheduled: z.boolean().optional(),
  /** How the request stands now, or null once it is gone. */
  currentStatus: requestStatus.nullable().optional(),
});
export type RequestMove = z.infer<typeof requestMove>;

const membershipChange = z.object({
  /** `left` goes to the inspector who left, and `inspectorLeft` to the owner. */
  change: z.enum([
    'deactivated',
    'reactivated',
    'madeOwner',
    'noLongerOwner',
    'businessClosed',
    'left',
    'inspectorLeft',
  ]),
  businessName: z.string(),
  /** Of the inspector who left, for as long as their account exists. */
  memberName: z.string().nullable(),
});
export type MembershipChange = z.infer<typeof membershipChange>;

const moderationChange = publicJob
  .pick({ type: true, species: true, suburb: true, jobDate: true })
  .extend({
    hiddenReason: z.string(),
  });
export type ModerationChange = z.infer<typeof moderationChange>;

/** An alert as the API sends it: the fields of other kinds are null or left out. */
export const alertReply = z.object({
  id: z.string(),
  userId: z.string(),
  kind: alertKind,
  read: z.boolean(),
  /** Its job has since been archived or hidden, or its article removed. */
  withdrawn: z.boolean(),
  createdAt: timestamp,

  jobId: z.string().nullable(),
  job: publicJob.nullable(),
  propertyId: z.string().nullable(),
  propertyLabel: z.string().nullable(),
  /** From the property to the job's grid point, roughly. Null once either has been moved out of any alarm's reach. */
  distanceKm: z.number().nullable(),
  /** The job has been edited to another pest or cell since the alarm rang. */
  corrected: z.boolean().optional(),

  requestId: z.string().nullable(),
  request: requestMove.nullable(),

  articleId: z.string().nullable(),
  articleTitle: z.string().nullable(),

  membership: membershipChange.optional(),
  moderation: moderationChange.optional(),
});
export type AlertReply = z.infer<typeof alertReply>;

interface AlertSubjects {
  infestation: Pick<AlertReply, 'job' | 'distanceKm' | 'corrected'> & {
    jobId: string;
    propertyId: string;
    propertyLabel: string;
  };
  request: { requestId: string | null; request: RequestMove };
  membership: { membership: MembershipChange };
  moderation: { jobId: string; moderation: ModerationChange };
  news: { articleId: string; articleTitle: string | null };
}

/** An alert as the code handles it. A newer server may send an app a kind that is not listed here. */
export type Alert<Kind extends AlertKind = AlertKind> = {
  [Each in Kind]: AlertSubjects[Each] &
    Pick<AlertReply, 'id' | 'userId' | 'read' | 'withdrawn' | 'createdAt'> & {
      kind: Each;
    };
}[Kind];

export const alertListQuery = pageQuery.extend({
  since: z.iso
    .datetime({ offset: true, error: 'Give a date and time.' })
    .optional(),
  unread: z.stringbool('Unread is true or false.').optional(),
});
export type AlertListQuery = z.infer<typeof alertListQuery>;

export const alertPage = pageOf(alertReply).extend({ unreadCount: z.number() });
export interface AlertPage<Item = AlertReply> {
  items: Item[];
  nextCursor: string | null;
  unreadCount: number;
}

/** Without ids, every alert is marked. */
export const markReadInput = z.object({
  ids: z.array(uuid).max(LIMITS.pageMax).optional(),
});

/** The close code of `/alerts/live` when the session has ended, so there is no use in reconnecting. */
export const LIVE_SESSION_ENDED = 4401;

const setting = z.boolean('A notification setting is true or false.');

/** Which kinds of alert raise a banner, and which are mailed. The notifications centre always gets them. */
export const notificationSettings = z.object({
  infestation: setting,
  request: setting,
  membership: setting,
  moderation: setting,
  news: setting,
  infestationMail: setting,
  requestMail: setting,
  membershipMail: setting,
  moderationMail: setting,
});
export type NotificationSettings = z.infer<typeof notificationSettings>;

/** A setting that stored data lacks is on. */
export const withDefaultSettings = (
  stored: Partial<NotificationSettings> = {},
): NotificationSettings => ({
  infestation: true,
  request: true,
  membership: true,
  moderation: true,
  news: true,
  infestationMail: true,
  requestMail: true,
  membershipMail: true,
  moderationMail: true,
  ...stored,
});

export const mailSetting = (kind: MailedKind): keyof NotificationSettings =>
  `${kind}Mail`;

/** `off`: the server sends no alert mail. `unconfirmed` and `refused` are about the caller's address. */
export const mailStatus = z.object({
  status: z.enum(['on', 'off', 'unconfirmed', 'refused']),
});
export type MailStatus = z.infer<typeof mailStatus>;

/** An alert's headline. "Not identified" and "Other" mean nothing alone, so there the type names the pest. */
export function pestName(
  catalogue: Catalogue,
  { type, species }: { type: string; species: string },
): string {
  const found = findSpecies(catalogue, type, species);
  return found?.scientificName
    ? found.name
    : (findReportType(catalogue, type)?.name ?? type);
}
