import { describe, expect, onTestFinished, test } from 'vitest';
import { HOME, addAlarm, publishJob } from '../testing/fixtures';
import { MINUTE, mailedStreet } from '../testing/mailedStreet';
import { claimMail } from './mailQueue';
import { createMailSender } from './mailSender';

describe('when mail does not go', () => {
  test('a day-long outage loses none, and publishing does not notice', async () => {
    const { smtp, inspector, mailAfter, status } = await mailedStreet();
    await smtp.stop();
    for (let n = 0; n < 3; n++) {
      await publishJob(inspector);
      await mailAfter({ hours: 8 });
    }
    await smtp.start();
    expect(await mailAfter(MINUTE)).toMatchObject([
      { subject: expect.stringMatching(/and 2 more$/) },
    ]);
    expect(await status()).toEqual({ status: 'on' });
  });

  test('temporary refusals back off, and hold up nobody else', async () => {
    const { smtp, inspector, resident, rival, mailAfter } =
      await mailedStreet();
    await addAlarm(rival);
    let tries = 0;
    smtp.rules.refuse = address =>
      address === resident.email && ++tries <= 3 ? '451 Try later' : undefined;
    await publishJob(inspector);

    const sent = [];
    for (let minute = 1; minute <= 9; minute++)
      for (const { to } of await mailAfter(MINUTE)) sent.push([minute, to]);
    // Refused at minutes 1, 2 and 4.
    expect(sent).toEqual([
      [1, rival.email],
      [8, resident.email],
    ]);
  });

  test('a permanent refusal stops mail to that address until it is resumed or changed', async () => {
    const { server, smtp, inspector, resident, mailAfter, status } =
      await mailedStreet();
    async function bounce() {
      smtp.rules.refuse = address =>
        address === resident.email
          ? '550 5.1.1 User unknown in relay recipient table'
          : undefined;
      await publishJob(inspector);
      await mailAfter({ days: 2 });
      smtp.rules.refuse = undefined;
      expect(await status()).toEqual({ status: 'refused' });
    }
    await bounce();
    await publishJob(inspector);
    expect(await mailAfter({ days: 2 })).toEqual([]);

    await resident.post('/alerts/mail/resume');
    await publishJob(inspector);
    expect(await mailAfter(MINUTE)).toHaveLength(1);

    await bounce();
    await server.db
      .updateTable('users')
      .set({ email: 'new@example.com' })
      .where('id', '=', resident.id)
      .execute();
    expect(await status()).toEqual({ status: 'on' });
    expect(server.logs.join()).not.toContain(resident.email);
  });

  test.each([
    ['sender', '550 Sender not allowed'],
    ['recipient', '554 5.7.1 Relay access denied'],
    ['recipient', '530 Authentication required'],
  ])(
    "the operator's mistake, refused at the %s as %s, stops no address",
    async (step, reply) => {
      const { smtp, inspector, resident, mailAfter, status } =
        await mailedStreet();
      smtp.rules.refuse = address =>
        (address === resident.email) === (step === 'recipient')
          ? reply
          : undefined;
      await publishJob(inspector);
      expect(await mailAfter(MINUTE)).toEqual([]);
      smtp.rules.refuse = undefined;
      expect(await status()).toEqual({ status: 'on' });
      expect(await mailAfter(MINUTE)).toHaveLength(1);
    },
  );

  test.each([
    ['550 5.4.5 Daily user sending limit exceeded', 'on', 1],
    ['554 Message rejected: Email address is not verified', 'on', 1],
    ['550 5.1.1 No such user', 'refused', 0],
  ])(
    'after its text is refused as %s, mail is %s',
    async (reply, after, mails) => {
      const { smtp, inspector, mailAfter, status } = await mailedStreet();
      smtp.rules.refuseText = reply;
      await publishJob(inspector);
      expect(await mailAfter(MINUTE)).toEqual([]);
      smtp.rules.refuseText = undefined;
      expect(await status()).toEqual({ status: after });
      expect(await mailAfter(MINUTE)).toHaveLength(mails);
    },
  );

  test('mail that a dead process had claimed goes when its lease ends', async () => {
    const { server, inspector, resident, mailAfter } = await mailedStreet();
    await publishJob(inspector);
    server.advance(MINUTE);
    await claimMail(server.services, resident.id);
    expect(await mailAfter({ minutes: 4 })).toEqual([]);
    expect(await mailAfter(MINUTE)).toHaveLength(1);
  });
});

test('two senders at once send each mail once, over a few connections', async () => {
  const { server, smtp, sender, inspector, resident } = await mailedStreet();
  const emails = [resident.email];
  for (let n = 0; n < 30; n++) {
    const neighbour = await server.resident();
    await addAlarm(neighbour, HOME);
    emails.push(neighbour.email);
  }
  await server.db.updateTable('users').set({ emailConfirmed: true }).execute();
  const second = createMailSender((await server.twin()).services)!;
  onTestFinished(second.close);
  await publishJob(inspector);

  server.advance(MINUTE);
  const before = smtp.connections();
  await Promise.all([sender.sendDue(), second.sendDue()]);
  expect(smtp.received.flatMap(mail => mail.recipients).sort()).toEqual(
    emails.sort(),
  );
  expect(smtp.connections() - before).toBeLessThanOrEqual(10);
});
