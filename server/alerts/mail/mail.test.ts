import type { InspectionRequest, Me } from '@pestwatch/contract';
import { describe, expect, test } from 'vitest';
import { alertsOf, publishJob, street } from '../testing/fixtures';
import { MINUTE, PUBLIC_URL, mailedStreet } from '../testing/mailedStreet';

describe('an infestation alert', () => {
  test('is mailed once, after a minute unread, with only what the alert holds', async () => {
    const { inspector, resident, mailAfter } = await mailedStreet();
    const { suburb } = await publishJob(inspector);
    const [alert] = await alertsOf(resident);
    expect(await mailAfter({ seconds: 59 })).toEqual([]);

    const [mail, ...others] = await mailAfter({ seconds: 1 });
    expect(others).toEqual([]);
    expect(mail).toMatchObject({
      to: resident.email,
      subject: 'Subterranean termite near Home',
    });
    for (const part of [mail!.text, mail!.html]) {
      expect(part).toContain(
        `High severity, about 1 km away in ${suburb}. Reported by Sunny Pest Control, job date 14 Mar 2027.`,
      );
      expect(part).toContain(`${PUBLIC_URL}/notifications/${alert!.id}`);
      expect(part).not.toMatch(/Private Lane|under the mat|Baiting|<img/);
    }
    expect(await mailAfter({ days: 3 })).toEqual([]);
  });

  test('later ones gather into one mail a day, most severe first, less any read or withdrawn', async () => {
    const { inspector, resident, mailAfter } = await mailedStreet();
    await publishJob(inspector);
    expect(await mailAfter(MINUTE)).toHaveLength(1);

    const jobs = [];
    for (const severity of ['low', 'high', 'medium', 'high', 'high'] as const) {
      jobs.push(await publishJob(inspector, { severity }));
      expect(await mailAfter({ hours: 1 })).toEqual([]);
    }
    const [newest] = await alertsOf(resident);
    await resident.post('/alerts/read', { ids: [newest!.id] });
    await inspector.post(`/jobs/${jobs[3]!.id}/archive`);
    expect(await mailAfter({ hours: 18, minutes: 59 })).toEqual([]);

    const [digest, ...others] = await mailAfter(MINUTE);
    expect(others).toEqual([]);
    expect(digest!.subject).toMatch(/near Home, and 2 more$/);
    expect(digest!.text!.match(/\w+(?= severity)/g)).toEqual([
      'High',
      'Medium',
      'Low',
    ]);
    await publishJob(inspector);
    expect(await mailAfter({ hours: 23 })).toEqual([]);
  });

  test('that is read or withdrawn within its minute is never mailed, and does not use up the day', async () => {
    const { inspector, resident, mailAfter } = await mailedStreet();
    await publishJob(inspector);
    await resident.post('/alerts/read');
    await inspector.post(`/jobs/${(await publishJob(inspector)).id}/archive`);
    expect(await mailAfter(MINUTE)).toEqual([]);

    await publishJob(inspector);
    expect(await mailAfter(MINUTE)).toHaveLength(1);
  });
});

test('a request and each answer are mailed with no daily wait, and news never is', async () => {
  const { owner, resident, editor, home, mailAfter } = await mailedStreet();
  await publishJob(owner);
  await mailAfter(MINUTE);

  await editor.post('/news', { title: 'T', summary: 'S', bodyMarkdown: 'B' });
  const { body } = await resident.post<InspectionRequest>('/requests', {
    businessId: owner.businessId,
    propertyId: home.id,
    preferredDates: ['2027-03-20'],
    message: 'Gate code 4711',
    contactConsent: true,
  });
  const asked = await mailAfter(MINUTE);
  expect(asked).toMatchObject([
    { to: owner.email, subject: 'New inspection request' },
  ]);
  expect(asked[0]!.text).not.toMatch(/Gate code|@/);

  for (const status of ['accepted', 'completed']) {
    const scheduledAt = '2027-03-15T13:00:00+10:00';
    await owner.patch(`/requests/${body.id}`, { status, scheduledAt });
    expect(await mailAfter({ hours: 2 })).toMatchObject([
      { to: resident.email, subject: `Inspection ${status}` },
    ]);
  }
});

test('closing a business mails its members and the residents who were waiting', async () => {
  const { owner, inspector, colleague, resident, home, mailAfter } =
    await mailedStreet();
  await resident.post('/requests', {
    businessId: owner.businessId,
    propertyId: home.id,
    preferredDates: ['2027-03-20'],
    contactConsent: true,
  });
  await owner.post('/business/close', { password: owner.password });

  const mails = await mailAfter(MINUTE);
  const subjectsFor = ({ email }: { email: string }) =>
    mails.filter(mail => mail.to === email).map(mail => mail.subject);
  expect([inspector, colleague, resident].map(subjectsFor)).toEqual([
    ['Sunny Pest Control has closed'],
    ['Sunny Pest Control has closed'],
    ['Inspection cancelled'],
  ]);
});

test("users' text stays text in the subject, the text and the HTML", async () => {
  const { owner, resident, home, mailAfter } = await mailedStreet();
  const label = 'Zoë’s\r\nBcc: spy@example.com\r\n\r\n<b>flat</b>';
  await resident.patch(`/properties/${home.id}`, { label });
  await owner.patch('/business', { name: '<a href="//evil.example">Us</a>' });
  await publishJob(owner);

  const [mail] = await mailAfter(MINUTE);
  expect(mail).toMatchObject({
    to: resident.email,
    subject: 'Subterranean termite near Zoë’s Bcc: spy@example.com <b>flat</b>',
  });
  expect(mail!.headers.has('bcc')).toBe(false);
  expect(mail!.html).toContain('&lt;b&gt;flat&lt;/b&gt;');
  expect(mail!.html).not.toContain('href="//evil');
});

test('a GET of the unsubscribe link changes nothing, and one click without sign-in stops that kind', async () => {
  const { server, inspector, resident, mailAfter } = await mailedStreet();
  await publishJob(inspector);
  const [{ message } = { message: '' }] = await mailAfter(MINUTE);
  expect(message).toContain(
    'List-Unsubscribe-Post: List-Unsubscribe=One-Click\r\n',
  );
  const url = /^List-Unsubscribe: <(\S+)>\r$/m.exec(message)![1]!;
  const path = url.replace(PUBLIC_URL, '');
  const switchedOff = async () =>
    Object.entries(
      (await resident.get<Me>('/me')).body.user.notificationSettings,
    )
      .filter(([, on]) => !on)
      .map(([name]) => name);

  expect(String((await server.stranger.get(path)).raw)).toContain('<form');
  expect(String((await server.stranger.post(`${path}x`)).raw)).toContain(
    'Nothing was changed',
  );
  expect(await switchedOff()).toEqual([]);

  const form = new FormData();
  form.set('List-Unsubscribe', 'One-Click');
  const urlEncoded = {
    payload: 'List-Unsubscribe=One-Click',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
  };
  for (const body of [urlEncoded, { payload: form }]) {
    await resident.patch('/me', {
      notificationSettings: { infestationMail: true },
    });
    const reply = await server.stranger.send(path, { method: 'POST', ...body });
    expect(reply.status).toBe(200);
    expect(await switchedOff()).toEqual(['infestationMail']);
  }
  await publishJob(inspector);
  expect(await mailAfter({ days: 2 })).toEqual([]);
});

test('an address that is not confirmed gets no mail', async () => {
  const { server, inspector, mailAfter, status } = await mailedStreet();
  await server.db.updateTable('users').set({ emailConfirmed: false }).execute();
  await publishJob(inspector);
  expect(await mailAfter(MINUTE)).toEqual([]);
  expect(await status()).toEqual({ status: 'unconfirmed' });
});

test('with mail off, the app is told so and nothing is owed', async () => {
  const { server, inspector, resident } = await street();
  await publishJob(inspector);
  expect((await resident.get('/alerts/mail')).body).toEqual({ status: 'off' });
  expect(
    await server.db.selectFrom('alerts').select('mailDueAt').execute(),
  ).toEqual([{ mailDueAt: null }]);
});
