import type { Services } from '../../services';
import type { Settings } from '../../settings';

/** An alert that is read or withdrawn within this time is never mailed. */
export const MAIL_DELAY_MS = 60_000;

/** Names the settings that alert mail lacks, or nothing when it is on. */
export const missingMailSettings = ({ smtpUrl, publicUrl }: Settings): string =>
  [!smtpUrl && 'SMTP_URL', !publicUrl && 'PUBLIC_URL']
    .filter(Boolean)
    .join(' and ');

/** A new alert's `mailDueAt`. With mail off nothing is owed, so turning it on sends no backlog. */
export const mailDueAt = ({
  clock,
  settings,
}: Pick<Services, 'clock' | 'settings'>): string | null =>
  missingMailSettings(settings)
    ? null
    : new Date(clock().getTime() + MAIL_DELAY_MS).toISOString();
