import fc from 'fast-check';
import { simpleParser } from 'mailparser';
import { expect, onTestFinished, test } from 'vitest';
import { mailServer } from '../../server/testing/mail';
import { databaseOf, makeMailDue, owedMail } from '../support/alertMail';
import { apiOf, call } from '../support/api';
import { folderForTest, serverForTest } from '../support/cleanUp';
import { engineSettings } from '../support/postgres';
import { rounds } from '../support/rounds';

const ROUNDS = rounds(2, 20);
const RESIDENTS = 24;
const CONNECTIONS = 5;
const SOON = { timeout: 30_000, interval: 50 };

test.each([
  ['SQLite', 1],
  ['PostgreSQL', 2],
] as const)(
  `${ROUNDS} rounds of kill -9 lose no mail on %s with %d running, and repeat only what was in mid-send`,
  async (engine, processes) => {
    const data = {
      ...(await engineSettings(engine)),
      DATA_DIR: await folderForTest(),
    };
    const withoutMail = await serverForTest(data);
    const api = apiOf(withoutMail);
    const owner = await api.owner();
    await owner.call('POST', '/billing/purchase', { productId: 'pro_monthly' });
    for (let made = 0; made < RESIDENTS; made++)
      await api.property(await api.resident());
    const drafts = [];
    while (drafts.length < ROUNDS) drafts.push(await api.draft(owner));
    await withoutMail.stop();
    expect(withoutMail.output()).toContain(
      'Alert mail is off. Set SMTP_URL and PUBLIC_URL to send it.\n',
    );

    const db = databaseOf(data);
    onTestFinished(() => db.destroy());
    await db.updateTable('users').set({ emailConfirmed: true }).execute();
    const smtp = await mailServer();
    const settings = {
      ...data,
      SMTP_URL: smtp.url,
      PUBLIC_URL: 'https://pests.example.com',
    };
    const startAll = () =>
      Promise.all(
        Array.from({ length: processes }, () => serverForTest(settings)),
      );
    // At 0 the kill comes while all mail is held, so at least one round is sure to be in mid-send.
    const killPoints = fc.sample(fc.integer({ min: 0, max: 12 }), {
      examples: [0],
      seed: 9,
      numRuns: ROUNDS,
    });

    let servers = await startAll();
    let repeats = 0;
    for (const [round, { id: jobId }] of drafts.entries()) {
      const [victim, survivor] = servers;
      smtp.received.length = 0;
      // Mail is held until every connection of every process has one. The kill comes a few mails later.
      const allBusy = processes * CONNECTIONS;
      let release: () => void;
      const released = new Promise<void>(resolve => (release = resolve));
      const killed = new Promise(resolve => {
        smtp.rules.onMail = () => {
          const count = smtp.received.length;
          if (count === allBusy + killPoints[round]!)
            resolve(victim!.stop('SIGKILL'));
          if (count === allBusy) release();
          return released;
        };
      });
      await call(victim!.url, owner.token, 'POST', `/jobs/${jobId}/publish`);
      await makeMailDue(db);
      await killed;

      if (survivor) {
        await expect
          .poll(async () => (await owedMail(db)).length, SOON)
          .toBeLessThanOrEqual(CONNECTIONS);
        await survivor.stop();
      }
      // With nothing running, only the dead process holds leases. This stands in for their five minutes.
      const midSend = await db
        .updateTable('mailboxes')
        .set({ leasedUntil: null })
        .where('leasedUntil', 'is not', null)
        .returning('userId')
        .execute();
      expect(midSend.length).toBeLessThanOrEqual(CONNECTIONS);
      servers = await startAll();
      await expect.poll(() => owedMail(db), SOON).toEqual([]);

      const texts = await Promise.all(
        smtp.received.map(
          async mail => (await simpleParser(mail.message)).text!,
        ),
      );
      const alerts = await db
        .selectFrom('alerts')
        .select(['id', 'userId'])
        .where('jobId', '=', jobId)
        .execute();
      expect(alerts).toHaveLength(RESIDENTS);
      for (const { id, userId } of alerts) {
        const copies = texts.filter(text => text.includes(id)).length;
        const mayRepeat = midSend.some(lease => lease.userId === userId);
        expect(mayRepeat ? [1, 2] : [1]).toContain(copies);
        repeats += copies - 1;
      }
    }
    // Otherwise no kill came in mid-send.
    expect(repeats).toBeGreaterThan(0);
  },
  60_000 + ROUNDS * 30_000,
);
