import type { SignedIn } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { codeIn, mailServer } from '../testing/mail';
import { outcome, tally, times } from '../testing/replies';
import { testServer } from '../testing/testServer';
import type { TestServer } from '../testing/testServer';

const password = 'a brand new password';
const ask = (server: TestServer, email: string) =>
  server.stranger.post('/auth/password-reset', { email });
const confirm = (server: TestServer, email: string, code: string) =>
  server.stranger.post('/auth/password-reset/confirm', {
    email,
    code,
    password,
  });

async function withCode() {
  const server = await testServer();
  const rita = await server.resident();
  await ask(server, rita.email);
  return { server, rita, code: codeIn(server.mails()[0]?.text) };
}

test('a mailed code, typed in any case, sets a new password and ends all sessions', async () => {
  const { server, rita, code } = await withCode();
  expect(
    (await confirm(server, rita.email, ` ${code.toLowerCase()} `)).status,
  ).toBe(204);
  expect(outcome(await rita.get('/me'))).toBe('not_signed_in');
  expect(outcome(await server.stranger.post('/auth/sign-in', rita))).toBe(
    'wrong_credentials',
  );
  expect(
    outcome(await server.stranger.post('/auth/sign-in', { ...rita, password })),
  ).toBe('ok');
});

test('a code works once, also in parallel', async () => {
  const { server, rita, code } = await withCode();
  expect(
    await tally(times(4, () => confirm(server, rita.email, code))),
  ).toEqual({ ok: 1, reset_invalid: 3 });
});

test.each([
  [29, 'ok'],
  [30, 'reset_invalid'],
])('after %i minutes a code gives %s', async (minutes, expected) => {
  const { server, rita, code } = await withCode();
  server.advance({ minutes });
  expect(outcome(await confirm(server, rita.email, code))).toBe(expected);
});

test("a code does not open someone else's account, and a stranger's request does not spoil it", async () => {
  const { server, rita, code } = await withCode();
  const other = await server.resident();
  expect(outcome(await confirm(server, other.email, code))).toBe(
    'reset_invalid',
  );
  await ask(server, rita.email);
  expect(outcome(await confirm(server, rita.email, code))).toBe('ok');
});

test('known and unknown emails get the same answer, and only the known one a mail', async () => {
  const server = await testServer();
  const { email } = await server.resident();
  expect((await ask(server, email)).body).toEqual({ delivery: 'outbox' });
  expect((await ask(server, 'nobody@example.com')).body).toEqual({
    delivery: 'outbox',
  });
  expect(server.mails().map(mail => mail.to)).toEqual([email]);
});

test('with the mail server down every email gets the same refusal, and resets work again when it is back', async () => {
  const smtp = await mailServer();
  const server = await testServer({ settings: { smtpUrl: smtp.url } });
  const { email } = await server.resident();
  await smtp.stop();
  expect(
    await tally([ask(server, email), ask(server, 'nobody@example.com')]),
  ).toEqual({ mail_unavailable: 2 });

  await smtp.start();
  expect((await ask(server, email)).body).toEqual({ delivery: 'mail' });
  await expect
    .poll(() => smtp.received, { timeout: 20_000 })
    .toMatchObject([{ recipients: [email] }]);
  expect(
    outcome(await confirm(server, email, codeIn(smtp.received[0]?.message))),
  ).toBe('ok');
  expect(server.logs.join()).not.toContain(email);
});

test('changing the password needs the current one, and ends the other sessions and any reset code', async () => {
  const { server, rita, code } = await withCode();
  const tablet = server.as(
    (await server.stranger.post<SignedIn>('/auth/sign-in', rita)).body,
  );
  const change = (currentPassword: string) =>
    rita.post('/me/password', { currentPassword, newPassword: password });

  expect((await change('a wrong guess')).error?.fields).toHaveProperty(
    'currentPassword',
  );
  expect((await change(rita.password)).status).toBe(204);
  expect(outcome(await rita.get('/me'))).toBe('ok');
  expect(outcome(await tablet.get('/me'))).toBe('not_signed_in');
  expect(outcome(await confirm(server, rita.email, code))).toBe(
    'reset_invalid',
  );
  expect(
    outcome(await server.stranger.post('/auth/sign-in', { ...rita, password })),
  ).toBe('ok');
});
