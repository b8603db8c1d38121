import { expect, test } from 'vitest';
import { codeIn } from '../testing/mail';
import { outcome, tally, times } from '../testing/replies';
import { testServer } from '../testing/testServer';
import type { Client } from '../testing/testServer';
import { THROTTLES, THROTTLE_MINUTES } from '../users/throttle';

const HOME = '192.0.2.1';
const AWAY = '198.51.100.7';
const throttledServer = () => testServer({ settings: { rateLimits: true } });

/** As forwarded by the proxy on this machine. */
const postFrom = (ip: string, client: Client, path: string, payload: object) =>
  client.send(path, {
    method: 'POST',
    payload,
    headers: { 'x-forwarded-for': ip },
  });

const guess = (ip: string, client: Client, email: string) =>
  postFrom(ip, client, '/auth/sign-in', { email, password: 'a wrong guess' });

test('two processes share the count of wrong passwords, which parallel guesses cannot outrun', async () => {
  const server = await throttledServer();
  const twin = await server.twin();
  const rita = await server.resident();
  const guesses = times(16, n =>
    guess(AWAY, (n % 2 ? server : twin).stranger, rita.email),
  );
  expect(await tally(guesses)).toEqual({
    wrong_credentials: 10,
    too_many_tries: 6,
  });

  const right = () => postFrom(AWAY, server.stranger, '/auth/sign-in', rita);
  expect(await right()).toMatchObject({
    status: 429,
    headers: { 'retry-after': '900' },
  });
  server.advance({ minutes: THROTTLE_MINUTES });
  expect(outcome(await right())).toBe('ok');
});

test('one attacker cannot lock the real person out', async () => {
  const server = await throttledServer();
  const rita = await server.resident();
  await tally(
    times(THROTTLES.password.subject + 20, () =>
      guess(AWAY, server.stranger, rita.email),
    ),
  );
  expect(
    outcome(await postFrom(HOME, server.stranger, '/auth/sign-in', rita)),
  ).toBe('ok');
});

test('right passwords are not counted', async () => {
  const server = await throttledServer();
  const rita = await server.resident();
  for (let n = 0; n <= THROTTLES.password.pair; n++) {
    expect(outcome(await server.stranger.post('/auth/sign-in', rita))).toBe(
      'ok',
    );
  }
});

test('a password reset lets the person in again at once', async () => {
  const server = await throttledServer();
  const rita = await server.resident();
  await tally(times(11, () => guess(HOME, server.stranger, rita.email)));
  await postFrom(HOME, server.stranger, '/auth/password-reset', rita);
  await postFrom(HOME, server.stranger, '/auth/password-reset/confirm', {
    ...rita,
    code: codeIn(server.mails()[0]?.text),
  });
  expect(
    outcome(await postFrom(HOME, server.stranger, '/auth/sign-in', rita)),
  ).toBe('ok');
});

const wrongCode = {
  email: 'rita@example.com',
  code: 'AAAAAAAA',
  password: 'a new password',
};

test.each([
  [
    'one IPv6 network is one guesser',
    (n: number) => [`2001:db8::${n + 1}`, wrongCode.email],
    10,
  ],
  [
    'many networks share one account’s limit',
    (n: number) => [`198.51.100.${n}`, wrongCode.email],
    100,
  ],
  [
    'one network cannot try many accounts',
    (n: number) => [AWAY, `person${n}@example.com`],
    100,
  ],
])('%s', async (_, source, allowed) => {
  const { stranger } = await throttledServer();
  const guesses = times(allowed + 2, n => {
    const [ip = '', email] = source(n);
    return postFrom(ip, stranger, '/auth/password-reset/confirm', {
      ...wrongCode,
      email,
    });
  });
  expect(await tally(guesses)).toEqual({
    reset_invalid: allowed,
    too_many_tries: 2,
  });
});

test('a forwarded address counts only from a trusted proxy', async () => {
  const { stranger } = await testServer({
    settings: { rateLimits: true, trustProxy: [] },
  });
  const guesses = times(11, n =>
    postFrom(
      `198.51.100.${n}`,
      stranger,
      '/auth/password-reset/confirm',
      wrongCode,
    ),
  );
  expect(await tally(guesses)).toEqual({
    reset_invalid: 10,
    too_many_tries: 1,
  });
});

test('reset mails are limited alike for known and unknown emails', async () => {
  const server = await throttledServer();
  for (const email of [(await server.resident()).email, 'nobody@example.com']) {
    expect(
      await tally(
        times(5, () => server.stranger.post('/auth/password-reset', { email })),
      ),
    ).toEqual({ ok: 3, too_many_tries: 2 });
  }
});

test('guessing invite codes is throttled, signed in or signing up', async () => {
  const server = await throttledServer();
  const rita = await server.resident();
  expect(
    await tally(
      times(11, () => rita.post('/invites/redeem', { code: 'AAAAAA' })),
    ),
  ).toEqual({ invite_invalid: 10, too_many_tries: 1 });
  const signUp = await server.stranger.post('/auth/sign-up', {
    ...rita,
    inviteCode: 'AAAAAA',
  });
  expect(outcome(signUp)).toBe('too_many_tries');
});

test('a session cannot be used to guess the password', async () => {
  const server = await throttledServer();
  const rita = await server.resident();
  expect(
    await tally(
      times(11, () => rita.delete('/me', { password: 'a wrong guess' })),
    ),
  ).toEqual({ wrong_password: 10, too_many_tries: 1 });
});
