import { z } from 'zod';
import { FREE_PLAN, LIMITS } from './limits';

/** Every refusal that the API gives: its status, and a message fit to show. */
export const ERRORS = {
  not_signed_in: [401, 'Your session has ended. Sign in again.'],
  wrong_credentials: [401, 'The email or password is not right.'],

  forbidden: [403, 'Your account is not allowed to do that.'],
  email_unconfirmed: [
    403,
    'Confirm your email address first, with the code that was mailed to it.',
  ],
  not_a_member: [403, 'You are not an active member of a business.'],
  owner_only: [403, 'Only the owner of the business can do that.'],
  editor_only: [403, 'Only an editor can do that.'],
  not_your_job: [
    403,
    'Only the owner or the inspector who filed this job can change it.',
  ],
  plan_limit: [
    403,
    `The free plan publishes ${FREE_PLAN.publishedPerMonth} jobs a month. The report is kept as a draft.`,
  ],
  billing_off: [403, 'Upgrades are not sold on this server. Ask its operator.'],

  not_found: [404, 'That could not be found.'],

  email_taken: [
    409,
    'An account with this email exists. Sign in, or reset the password.',
  ],
  already_a_member: [409, 'This account already belongs to a business.'],
  owner_must_hand_over: [409, 'Transfer the business or close it first.'],
  request_pending: [
    409,
    'You already have a pending request to this company for this property.',
  ],
  business_closed: [409, 'This business has closed.'],
  stale_version: [409, 'This job was changed on another device.'],
  job_deleted: [409, 'This draft was deleted on another device.'],
  attachment_deleted: [409, 'This file was removed from the job.'],
  wrong_state: [409, 'That cannot be done in the current state.'],

  too_large: [413, 'That request is too large.'],
  file_too_large: [
    413,
    `A file can be at most ${LIMITS.fileBytes / 2 ** 20} MB.`,
  ],

  invalid: [422, 'Some details need fixing.'],
  wrong_password: [422, 'The password is not right.'],
  invite_invalid: [422, 'That code does not match an invite for this email.'],
  invite_expired: [
    422,
    'This invite has expired. Ask the owner to send a new one.',
  ],
  invite_used: [422, 'This invite has already been used.'],
  reset_invalid: [422, 'That code is wrong or has expired. Ask for a new one.'],
  confirmation_invalid: [
    422,
    'That code is wrong or has expired. Ask for a new one.',
  ],
  too_many_attachments: [
    422,
    `A job can have at most ${LIMITS.attachmentsPerJob} files.`,
  ],
  too_many_properties: [
    422,
    `An account can have at most ${LIMITS.propertiesPerUser} properties.`,
  ],
  unsupported_file: [
    422,
    'Only JPEG, PNG, WebP, HEIC and PDF files can be attached.',
  ],
  damaged_file: [422, 'This file is damaged and cannot be read.'],

  too_many_open_requests: [
    429,
    `An account can have ${LIMITS.openRequestsPerUser} open inspection requests. Try again once one is declined, completed or cancelled.`,
  ],
  too_many_tries: [429, 'Too many tries. Wait a few minutes, then try again.'],

  internal: [500, 'Something went wrong on the server. Try again.'],
  database_unavailable: [
    503,
    'The server cannot reach its database. Try again shortly.',
  ],
  mail_unavailable: [
    503,
    'The server cannot send mail just now. Try again shortly.',
  ],
  storage_full: [
    507,
    'The server is out of disk space, so this was not saved. Try again later.',
  ],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof ERRORS;

/** Messages by field path, such as `details.damage`. */
export type FieldErrors = Record<string, string>;

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReply>;
