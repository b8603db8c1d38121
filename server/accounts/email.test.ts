import type { Me, SentInvite, SignedIn } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { codeIn, mailServer } from '../testing/mail';
import { makeCall, routeNames } from '../testing/makeCall';
import { BUSINESS, PASSWORD } from '../testing/people';
import { outcome, tally, times } from '../testing/replies';
import type { RouteName } from '../testing/sampleCalls';
import { testServer } from '../testing/testServer';
import type { Client } from '../testing/testServer';

const ANA = 'ana@example.com';
const me = async (person: Client) => (await person.get<Me>('/me')).body;
const change = (person: Client, email: string) =>
  person.post('/me/email', { email, password: PASSWORD });

async function withMail({ rateLimits = false } = {}) {
  const smtp = await mailServer();
  const server = await testServer({
    settings: {
      smtpUrl: smtp.url,
      publicUrl: 'https://pests.example.com',
      rateLimits,
    },
  });
  const mailsTo = (email: string) =>
    smtp.received
      .filter(mail => mail.recipients.includes(email))
      .map(mail => mail.message);

  async function signUp(email = ANA, details: object = { role: 'owner' }) {
    const { body } = await server.stranger.post<SignedIn>('/auth/sign-up', {
      name: 'Ana',
      email,
      password: PASSWORD,
      ...details,
    });
    return { ...server.as(body), id: body.user.id };
  }
  const confirm = (person: Client, email = ANA) =>
    person.post('/me/email/confirm', { code: codeIn(mailsTo(email).at(-1)) });

  async function reset(email: string, password: string) {
    const sent = mailsTo(email).length;
    await server.stranger.post('/auth/password-reset', { email });
    await expect
      .poll(() => mailsTo(email), { timeout: 20_000 })
      .toHaveLength(sent + 1);
    const code = codeIn(mailsTo(email).at(-1));
    return () =>
      server.stranger.post('/auth/password-reset/confirm', {
        email,
        code,
        password,
      });
  }
  return { smtp, server, mailsTo, signUp, confirm, reset };
}

test('a new account can do nothing else until it has entered the mailed code', async () => {
  const { server, mailsTo, signUp } = await withMail();
  const ana = await signUp();
  expect(mailsTo(ANA)).toEqual([
    expect.stringContaining('Your confirmation code: '),
  ]);
  expect(await me(ana)).toMatchObject({
    emailStep: 'required',
    codeSentTo: ANA,
  });

  const open =
    /^(\w+ \/auth\/|(GET|DELETE) \/me$|POST \/me\/email|GET \/(health|openapi|tiles|alerts\/live)|.*unsubscribe)/;
  const answers = routeNames(server)
    .filter(route => !open.test(route))
    .map(route =>
      makeCall(ana, route.replace(/:\w+/g, ana.id) as RouteName, {}),
    );
  expect(await tally(answers)).toEqual({ email_unconfirmed: answers.length });

  const code = codeIn(mailsTo(ANA)[0]);
  expect(
    outcome(await ana.post('/me/email/confirm', { code: 'AAAAAAAA' })),
  ).toBe('confirmation_invalid');
  expect(
    (await ana.post('/me/email/confirm', { code: ` ${code.toLowerCase()}` }))
      .body,
  ).toMatchObject({ email: ANA, emailConfirmed: true });
  expect(await me(ana)).toMatchObject({ emailStep: null, codeSentTo: null });
  expect(outcome(await ana.post('/business', BUSINESS))).toBe('ok');
  expect(server.logs.join()).not.toContain(code);
});

test('before confirming, an account can sign out or delete itself', async () => {
  const { signUp } = await withMail();
  expect((await (await signUp()).post('/auth/sign-out')).status).toBe(204);
  expect(
    (await (await signUp()).delete('/me', { password: PASSWORD })).status,
  ).toBe(204);
});

test('a code works once, for its own account, for a day, and also after a resend', async () => {
  const { server, mailsTo, signUp, confirm } = await withMail();
  const [ana, bo] = [await signUp(), await signUp('bo@example.com')];
  expect(outcome(await confirm(bo))).toBe('confirmation_invalid');
  await ana.post('/me/email', { email: ANA });
  expect(mailsTo(ANA)).toHaveLength(2);
  const code = codeIn(mailsTo(ANA)[0]);
  expect(
    await tally(times(3, () => ana.post('/me/email/confirm', { code }))),
  ).toEqual({ ok: 1, confirmation_invalid: 2 });

  server.advance({ hours: 24 });
  expect(outcome(await confirm(bo, 'bo@example.com'))).toBe(
    'confirmation_invalid',
  );
  expect((await me(bo)).codeSentTo).toBeNull();
});

test('a mistyped address is corrected with the password, and its holder hears no more', async () => {
  const { mailsTo, signUp, confirm } = await withMail();
  const typo = 'ama@example.com';
  const ana = await signUp(typo);
  expect(
    (await ana.post('/me/email', { email: ANA })).error?.fields,
  ).toHaveProperty('password');
  expect(
    outcome(
      await ana.post('/me/email', { email: ANA, password: 'a wrong guess' }),
    ),
  ).toBe('wrong_password');
  expect((await change(ana, ' Ana@Example.com')).body).toMatchObject({
    user: { email: typo },
    codeSentTo: ANA,
  });
  expect(outcome(await ana.post('/me/email', { email: ANA }))).toBe('ok');
  expect(outcome(await confirm(ana, typo))).toBe('confirmation_invalid');
  expect((await confirm(ana)).body).toMatchObject({ email: ANA });
  expect(mailsTo(typo)).toHaveLength(1);
});

test("the real holder's sign-up replaces a planted account, and can use its invite", async () => {
  const { server, signUp, confirm } = await withMail();
  const owner = await server.owner();
  const { code } = (await owner.post<SentInvite>('/invites', { email: ANA }))
    .body;
  const planted = await signUp(ANA, { inviteCode: code });
  expect(
    outcome(
      await owner.post('/business/transfer', {
        userId: planted.id,
        password: PASSWORD,
      }),
    ),
  ).toBe('invalid');

  const ana = await signUp(ANA, { role: 'resident' });
  expect(outcome(await planted.get('/me'))).toBe('not_signed_in');
  expect((await confirm(ana)).status).toBe(200);
  expect((await me(ana)).membership).toBeNull();
  expect(outcome(await ana.post('/invites/redeem', { code }))).toBe('ok');

  const again = await server.stranger.post('/auth/sign-up', {
    name: 'Bo',
    email: ANA,
    password: PASSWORD,
    role: 'resident',
  });
  expect(outcome(again)).toBe('email_taken');
});

test("the real holder's reset starts a clean, confirmed account", async () => {
  const { server, signUp, reset } = await withMail();
  const owner = await server.owner();
  const { code } = (await owner.post<SentInvite>('/invites', { email: ANA }))
    .body;
  const planted = await signUp(ANA, { inviteCode: code, name: 'Planted' });
  const password = 'the real password';
  expect((await (await reset(ANA, password))()).status).toBe(204);

  const { body } = await server.stranger.post<SignedIn>('/auth/sign-in', {
    email: ANA,
    password,
  });
  expect(await me(server.as(body))).toMatchObject({
    user: { name: 'ana', role: 'resident', emailConfirmed: true },
    membership: null,
    emailStep: null,
  });
  expect(outcome(await planted.get('/me'))).toBe('not_signed_in');
});

test('an older account keeps working, is offered the step, and keeps its address', async () => {
  const { server, confirm } = await withMail();
  const owner = await server.owner();
  expect((await me(owner)).emailStep).toBe('offered');
  expect(outcome(await owner.get('/team'))).toBe('ok');
  expect(
    outcome(
      await server.stranger.post('/auth/sign-up', {
        ...owner,
        role: 'resident',
      }),
    ),
  ).toBe('email_taken');
  await owner.post('/me/email', { email: owner.email });
  await confirm(owner, owner.email);
  expect(await me(owner)).toMatchObject({
    emailStep: null,
    business: { id: owner.businessId },
  });
});

test('a change takes effect when confirmed, tells the old address, and voids its reset code', async () => {
  const { server, mailsTo, confirm, reset } = await withMail();
  const [rita, other] = [await server.resident(), await server.resident()];
  expect(outcome(await change(rita, other.email))).toBe('email_taken');
  const lateReset = await reset(rita.email, 'a stolen password');
  await change(rita, ANA);
  expect(outcome(await server.stranger.post('/auth/sign-in', rita))).toBe('ok');

  await confirm(rita);
  expect(mailsTo(rita.email).at(-1)).toContain('now signs in with another');
  expect(outcome(await lateReset())).toBe('reset_invalid');
  expect(outcome(await server.stranger.post('/auth/sign-in', rita))).toBe(
    'wrong_credentials',
  );
  expect(
    outcome(
      await server.stranger.post('/auth/sign-in', { ...rita, email: ANA }),
    ),
  ).toBe('ok');
});

test('two accounts that confirm one address at once leave it to one', async () => {
  const { server, mailsTo } = await withMail();
  const people = [await server.resident(), await server.resident()];
  for (const person of people) await change(person, ANA);
  expect(
    await tally(
      people.map((person, n) =>
        person.post('/me/email/confirm', { code: codeIn(mailsTo(ANA)[n]) }),
      ),
    ),
  ).toEqual({ ok: 1, email_taken: 1 });
});

test('a new password ends a change of email that someone else began', async () => {
  const { server, confirm } = await withMail();
  const rita = await server.resident();
  await change(rita, ANA);
  await rita.post('/me/password', {
    currentPassword: PASSWORD,
    newPassword: 'a newer password',
  });
  expect(outcome(await confirm(rita))).toBe('confirmation_invalid');
});

test('a sign-up in a mail outage claims no code, and gets one afterwards', async () => {
  const { smtp, signUp, confirm } = await withMail({ rateLimits: true });
  await smtp.stop();
  const ana = await signUp();
  expect(await me(ana)).toMatchObject({
    emailStep: 'required',
    codeSentTo: null,
  });
  for (let n = 0; n < 11; n++)
    expect(outcome(await ana.post('/me/email', { email: ANA }))).toBe(
      'mail_unavailable',
    );
  await smtp.start();
  await ana.post('/me/email', { email: ANA });
  expect(outcome(await confirm(ana))).toBe('ok');
});

test('guessing the code is throttled', async () => {
  const ana = await (await withMail({ rateLimits: true })).signUp();
  expect(
    await tally(
      times(11, () => ana.post('/me/email/confirm', { code: 'AAAAAAAA' })),
    ),
  ).toEqual({ confirmation_invalid: 10, too_many_tries: 1 });
});

test('an invite mail says where the server is', async () => {
  const { server, mailsTo } = await withMail();
  await (await server.owner()).post('/invites', { email: ANA });
  expect(mailsTo(ANA)[0]).toContain('https://pests.example.com/sign-up');
});

test('with no mail server nothing is asked, and a change is made at once', async () => {
  const server = await testServer();
  const rita = await server.resident();
  // As if she had signed up before the operator unset SMTP_URL.
  await server.db
    .updateTable('users')
    .set({ mustConfirmEmail: true })
    .execute();
  expect(outcome(await rita.get('/properties'))).toBe('ok');
  expect(
    outcome(
      await server.stranger.post('/auth/sign-up', {
        ...rita,
        role: 'resident',
      }),
    ),
  ).toBe('email_taken');

  expect((await change(rita, ANA)).body).toMatchObject({
    user: { email: ANA, emailConfirmed: false },
    emailStep: null,
    codeSentTo: null,
  });
  expect(server.mails().map(mail => mail.to)).toEqual([rita.email]);
});
