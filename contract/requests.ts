import { z } from 'zod';
import { errorReply } from './errors';
import {
  freeText,
  pageOf,
  pageQuery,
  phone,
  plainDate,
  recordVersion,
  timestamp,
  uuid,
} from './fields';
import { LIMITS } from './limits';

export const requestStatus = z.enum(
  ['pending', 'accepted', 'declined', 'completed', 'cancelled'],
  'The status is pending, accepted, declined, completed or cancelled.',
);
export type RequestStatus = z.infer<typeof requestStatus>;

export const requestSide = z.enum(
  ['resident', 'business'],
  'The side is resident or business.',
);
export type RequestSide = z.infer<typeof requestSide>;

const MOVES: Record<
  RequestSide,
  Partial<Record<RequestStatus, RequestStatus[]>>
> = {
  resident: { pending: ['cancelled'], accepted: ['cancelled'] },
  business: {
    pending: ['accepted', 'declined'],
    accepted: ['accepted', 'completed', 'cancelled'],
  },
};

export function requestMoves(
  side: RequestSide,
  from: RequestStatus,
): RequestStatus[] {
  return MOVES[side][from] ?? [];
}

export const OPEN_REQUEST_STATUSES = ['pending', 'accepted'] as const;

/** With the device's own `id`, a repeat makes no second request. */
export const requestInput = z.object({
  id: uuid.optional(),
  businessId: uuid,
  propertyId: z.guid('Choose the property.').toLowerCase(),
  preferredDates: z
    .array(plainDate, 'Choose the dates that suit you.')
    .min(1, 'Choose at least one date.')
    .max(
      LIMITS.preferredDates,
      `Choose at most ${LIMITS.preferredDates} dates.`,
    ),
  message: freeText(LIMITS.messageChars).default(''),
  /** For this company only, in place of the profile's. */
  phone: phone.nullish(),
  contactConsent: z
    .boolean('Say whether the company may contact you.')
    .refine(given => given, 'The company needs your consent to contact you.'),
});
export type RequestInput = z.infer<typeof requestInput>;

export const requestChange = z
  .object({
    status: requestStatus,
    scheduledAt: z.iso
      .datetime({
        offset: true,
        error: 'Give a date and time like 2027-03-01T09:00:00+11:00.',
      })
      .nullish(),
    /** Shown to the other side. */
    note: freeText(LIMITS.reasonChars).trim().optional(),
    /** The version that the user saw. The move is refused if the request has changed since. */
    baseVersion: recordVersion.optional(),
  })
  .refine(change => change.status !== 'accepted' || change.scheduledAt, {
    path: ['scheduledAt'],
    error: 'Choose the date of the inspection.',
  });
export type RequestChange = z.infer<typeof requestChange>;

export const inspectionRequest = z.object({
  id: z.string(),
  /** Null once the resident has removed the property. */
  propertyId: z.string().nullable(),
  residentId: z.string(),
  businessId: z.string(),
  businessName: z.string(),
  message: z.string(),
  preferredDates: z.array(z.string()),
  contactConsent: z.boolean(),
  status: requestStatus,
  scheduledAt: timestamp.nullable(),
  /** The business's zone, in which the visit's time is shown. */
  timeZone: z.string(),
  /** The latest move's note, or empty. */
  note: z.string(),
  version: z.number(),
  resident: z.object({
    name: z.string(),
    email: z.string(),
    phone: z.string().nullable(),
  }),
  /** The place as it was when the resident gave consent. */
  property: z.object({
    label: z.string(),
    address: z.string(),
    suburb: z.string(),
    lat: z.number(),
    lng: z.number(),
  }),
  createdAt: timestamp,
});
export type InspectionRequest = z.infer<typeof inspectionRequest>;

/** A `request_pending` comes with the id of the request that is waiting. */
export const requestConflict = errorReply.extend({
  requestId: z.string().optional(),
});

/** Without a side, the list holds both the caller's own requests and their business's. */
export const requestListQuery = pageQuery.extend({
  side: requestSide.optional(),
  status: requestStatus.optional(),
});
export type RequestListQuery = z.infer<typeof requestListQuery>;

/** `openCount` covers the whole side, whatever the status filter. */
export const requestPage = pageOf(inspectionRequest).extend({
  openCount: z.number(),
});
export type RequestPage = z.infer<typeof requestPage>;
