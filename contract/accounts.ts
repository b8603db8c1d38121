import { z } from 'zod';
import { notificationSettings } from './alerts';
import { business, membership } from './business';
import {
  currentPassword,
  email,
  newPassword,
  phone,
  requiredText,
  timestamp,
  typedCode,
} from './fields';
import { LIMITS } from './limits';

const personName = requiredText(LIMITS.nameChars, 'Enter your name.');

export const signUpInput = z
  .object({
    name: personName,
    email,
    password: newPassword,
    role: z
      .enum(['resident', 'owner'], 'The role is resident or owner.')
      .optional(),
    inviteCode: typedCode.optional(),
  })
  .refine(input => input.role !== undefined || input.inviteCode !== undefined, {
    path: ['role'],
    error: 'Give a role, resident or owner, or an invite code.',
  });
export type SignUpInput = z.infer<typeof signUpInput>;

export const signInInput = z.object({ email, password: currentPassword });
export type SignInInput = z.infer<typeof signInInput>;

export const resetRequestInput = z.object({ email });
export const resetRequestReply = z.object({
  delivery: z.enum(['mail', 'outbox']),
});
export type ResetRequestReply = z.infer<typeof resetRequestReply>;

export const resetInput = z.object({
  email,
  code: typedCode,
  password: newPassword,
});
export type ResetInput = z.infer<typeof resetInput>;

export const passwordChangeInput = z.object({ currentPassword, newPassword });
export const passwordConfirmation = z.object({ password: currentPassword });

/** The password may be left out to ask for another code, for the present address or the one that is being confirmed. */
export const emailChangeInput = z.object({
  email,
  password: currentPassword.optional(),
});
export type EmailChangeInput = z.infer<typeof emailChangeInput>;
export const emailCodeInput = z.object({ code: typedCode });

export const pushTokenInput = z.object({
  token: requiredText(300, 'Give the device token.'),
});

export const profileChange = z
  .object({
    name: personName,
    phone: phone.nullable(),
    licenceNo: requiredText(
      LIMITS.licenceChars,
      'Enter the licence number.',
    ).nullable(),
    notificationSettings: notificationSettings.partial(),
  })
  .partial();
export type ProfileChange = z.infer<typeof profileChange>;

export const user = z.object({
  id: z.string(),
  authId: z.string(),
  role: z.enum(['resident', 'owner', 'inspector', 'editor']),
  name: z.string(),
  email: z.string(),
  /** The person has entered a code that was mailed to this address. */
  emailConfirmed: z.boolean(),
  phone: z.string().nullable(),
  /** An inspector's own licence, as they typed it. */
  licenceNo: z.string().nullable(),
  pushTokens: z.array(z.string()),
  notificationSettings,
  createdAt: timestamp,
});
export type User = z.infer<typeof user>;

export const signedIn = z.object({ token: z.string(), user });
export type SignedIn = z.infer<typeof signedIn>;

export const me = z.object({
  user,
  /** Present only while the membership is active. */
  business: business.nullable(),
  /** The active membership, or else the latest deactivated one. */
  membership: membership.nullable(),
  /** Who owns the membership's business. Null once it has closed. */
  ownerId: z.string().nullable(),
  /** Whether the email has to be confirmed first, or may be. Null once it is, and on a server that sends no mail. */
  emailStep: z.enum(['required', 'offered']).nullable(),
  /** The address that a confirmation code was mailed to, for as long as the code works. */
  codeSentTo: z.string().nullable(),
});
export type Me = z.infer<typeof me>;
