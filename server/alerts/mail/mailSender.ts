import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import pRetry from 'p-retry';
import { BULK_CONNECTIONS, createBulkMailer } from '../../mail/bulkMailer';
import type { Services } from '../../services';
import { composeMail } from './composeMail';
import { LEASE_MS, claimMail, findDueUsers, recordResult } from './mailQueue';

const LOOK_EVERY_MS = 1000;
const LONGEST_PAUSE_MS = 60_000;

export interface MailSender {
  /** Sends all that is due. Resolves false if it stopped because the mail server or the database failed. */
  sendDue(): Promise<boolean>;
  /** Keeps sending until `close`. */
  start(): void;
  /** Lets the mails in flight finish. */
  close(): Promise<void>;
}

/** Undefined when alert mail is off. Every process runs one, and leases keep them apart. */
export function createMailSender(services: Services): MailSender | undefined {
  const { db, clock, log } = services;
  const { smtpUrl, publicUrl, mailFrom } = services.settings;
  if (!smtpUrl || !publicUrl) return undefined;
  const mailer = createBulkMailer(smtpUrl, mailFrom);
  const inTurn = pLimit(BULK_CONNECTIONS);
  const closing = new AbortController();
  const { signal } = closing;
  let running: Promise<void> | undefined;

  /** Resolves false when the mail server is at fault. */
  const mailUser = async (userId: string): Promise<boolean> => {
    const mail = await claimMail(services, userId);
    if (!mail) return true;
    const result = await mailer.send(composeMail(publicUrl, mail));
    // A mail that was sent and not recorded would be sent again.
    await pRetry(() => recordResult(services, mail, result), {
      maxRetryTime: LEASE_MS / 2,
      shouldRetry: () => !signal.aborted,
    });
    if (result.outcome !== 'sent')
      log.warn(`Alert mail ${result.outcome}: ${result.code}`);
    return result.outcome !== 'failed';
  };

  async function sendDue(): Promise<boolean> {
    let healthy = true;
    const fail = (err: unknown): never[] => {
      log.warn({ err }, 'Alert mail waits');
      healthy = false;
      return [];
    };
    async function tryUser(userId: string): Promise<void> {
      if (!healthy || signal.aborted) return;
      if (!(await mailUser(userId))) healthy = false;
    }

    while (healthy && !signal.aborted) {
      const userIds = await findDueUsers(db, clock()).catch(fail);
      if (userIds.length === 0) break;
      await Promise.all(userIds.map(id => inTurn(tryUser, id).catch(fail)));
    }
    return healthy;
  }

  async function keepSending(): Promise<void> {
    let pauseMs = LOOK_EVERY_MS;
    while (!signal.aborted) {
      const healthy = await sendDue();
      pauseMs = healthy
        ? LOOK_EVERY_MS
        : Math.min(pauseMs * 2, LONGEST_PAUSE_MS);
      await sleep(pauseMs, undefined, { signal }).catch(() => undefined);
    }
  }

  return {
    sendDue,
    start: () => void (running = keepSending()),
    async close() {
      closing.abort();
      await running;
      mailer.close();
    },
  };
}
