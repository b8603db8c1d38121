import { LIMITS } from '@pestwatch/contract';
import type { Mail } from './mailer';

/** A typed name must not start a header or a paragraph of its own. */
export const oneLine = (text: string): string =>
  text.replace(/[\s\p{Cc}]+/gu, ' ');

export const resetMail = (to: string, code: string): Mail => ({
  to,
  subject: 'Reset your PestWatch password',
  text: [
    `Your reset code: ${code}`,
    `Enter it in the app within ${LIMITS.resetMinutes} minutes. It works once.`,
    'If you did not ask for it, ignore this mail. Your password is unchanged.',
  ].join('\n\n'),
});

export const inviteMail = (
  to: string,
  code: string,
  businessName: string,
): Mail => ({
  to,
  subject: `Join ${oneLine(businessName)} on PestWatch`,
  text: [
    `Your invite code: ${code}`,
    `${oneLine(businessName)} has invited you to join as an inspector.`,
    'In the app, sign up with this email address and choose "I have an invite code". If you have an account, enter the code under Account.',
    `The code works once, for ${LIMITS.inviteDays} days.`,
  ].join('\n\n'),
});
