import { z } from 'zod';
import { isTimeZone } from './calendar';
import {
  currentPassword,
  email,
  latitude,
  longitude,
  phone,
  requiredText,
  timestamp,
  typedCode,
  uuid,
} from './fields';
import { LIMITS } from './limits';

const radiusMessage = `Give a whole number from ${LIMITS.serviceRadiusMinKm} to ${LIMITS.serviceRadiusMaxKm} km.`;

export const businessInput = z.object({
  name: requiredText(LIMITS.nameChars, 'Enter the business name.'),
  licenceNo: requiredText(
    LIMITS.licenceChars,
    'Enter the licence number, or N/A.',
  ),
  phone,
  centerLat: latitude,
  centerLng: longitude,
  serviceRadiusKm: z
    .number(radiusMessage)
    .int(radiusMessage)
    .min(LIMITS.serviceRadiusMinKm, radiusMessage)
    .max(LIMITS.serviceRadiusMaxKm, radiusMessage),
  timeZone: requiredText(64, 'Choose a time zone.').refine(
    isTimeZone,
    'Give a time zone like Australia/Sydney.',
  ),
});
export type BusinessInput = z.infer<typeof businessInput>;

/** The caller may make the id, so that a repeat is told apart from a second business. */
export const newBusinessInput = businessInput.extend({ id: uuid.optional() });
export type NewBusinessInput = z.infer<typeof newBusinessInput>;

export const plan = z.enum(['free', 'pro']);
export type Plan = z.infer<typeof plan>;

export const business = z.object({
  id: z.string(),
  name: z.string(),
  licenceNo: z.string(),
  phone: z.string(),
  logoUrl: z.string().nullable(),
  centerLat: z.number(),
  centerLng: z.number(),
  serviceRadiusKm: z.number(),
  timeZone: z.string(),
  /** The plan in force: a lapsed Pro reads as free. */
  plan,
  planExpiresAt: timestamp.nullable(),
  createdAt: timestamp,
});
export type Business = z.infer<typeof business>;

const membershipStatus = z.enum(
  ['active', 'deactivated'],
  'The status is active or deactivated.',
);

export const membership = z.object({
  id: z.string(),
  businessId: z.string(),
  userId: z.string(),
  role: z.enum(['owner', 'inspector']),
  status: membershipStatus,
});
export type Membership = z.infer<typeof membership>;

export const teamMember = membership.extend({
  name: z.string(),
  email: z.string(),
  /** They left by their own choice, and come back only by a new invite. */
  hasLeft: z.boolean(),
});
export type TeamMember = z.infer<typeof teamMember>;

export const teamMemberChange = z.object({ status: membershipStatus });
export const transferInput = z.object({
  userId: uuid,
  password: currentPassword,
});

/** With `businessId`, nothing happens if the caller has since moved to another business. */
const seenBusiness = z.object({ businessId: uuid.optional() });
export const leaveInput = seenBusiness.nullish();
export const closeInput = seenBusiness.extend({ password: currentPassword });

export const inviteInput = z.object({ email });
export const redeemInput = z.object({ code: typedCode });

export const invite = z.object({
  id: z.string(),
  code: z.string(),
  businessId: z.string(),
  email: z.string(),
  expiresAt: timestamp,
  expired: z.boolean(),
  usedBy: z.string().nullable(),
});
export type Invite = z.infer<typeof invite>;

/** The code works even when its mail did not go, so the owner can share it by hand. */
export const sentInvite = invite.extend({
  delivery: z.enum(['mail', 'outbox', 'failed']),
});
export type SentInvite = z.infer<typeof sentInvite>;
