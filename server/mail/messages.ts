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

export const confirmationMail = (to: string, code: string): Mail => ({
  to,
  subject: 'Confirm your email for PestWatch',
  text: [
    `Your confirmation code: ${code}`,
    `Enter it in the app within ${LIMITS.confirmationHours} hours. Do not give it to anyone.`,
    'If you did not ask for it, ignore this mail. Nobody can confirm your address without the code.',
  ].join('\n\n'),
});

/** It does not name the new address: the old one may have been a stranger's, typed by mistake. */
export const emailChangedMail = (to: string): Mail => ({
  to,
  subject: 'The email of your PestWatch account was changed',
  text: [
    'The PestWatch account that used this address now signs in with another one.',
    'If the account is yours and you did not change it, contact the operator of your PestWatch server.',
  ].join('\n\n'),
});

export const inviteMail = (
  to: string,
  code: string,
  businessName: string,
  publicUrl: string | undefined,
): Mail => ({
  to,
  subject: `Join ${oneLine(businessName)} on PestWatch`,
  text: [
    `Your invite code: ${code}`,
    `${oneLine(businessName)} has invited you to join as an inspector.`,
    'In the app, sign up with this email address and choose "I have an invite code". If you have an account, enter the code under Account.',
    ...(publicUrl
      ? [
          `Sign up in a browser:\n${publicUrl}/sign-up`,
          `In the phone app, the server address is:\n${publicUrl}`,
        ]
      : []),
    `The code works once, for ${LIMITS.inviteDays} days.`,
  ].join('\n\n'),
});
