import { LIMITS } from '@pestwatch/contract';
import type { Me, SignedIn } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { mailServer } from '../testing/mail';
import { BUSINESS, PASSWORD } from '../testing/people';
import { outcome, tally, times } from '../testing/replies';
import { testServer } from '../testing/testServer';
import type { Client } from '../testing/testServer';
import { openSession } from '../users/sessions';
import { THROTTLES } from '../users/throttle';

const email = 'ana@example.com';
const from = (network: number, client: Client, path: string, payload: object) =>
  client.send(path, {
    method: 'POST',
    payload,
    headers: { 'x-forwarded-for': `198.51.100.${network}` },
  });

test('one address gets only so many invites a day, from any business, and one sender cannot use them all', async () => {
  const server = await testServer({ settings: { rateLimits: true } });
  const { pair, subject } = THROTTLES.inviteRecipient;
  const [first, second, third] = [
    await server.owner(),
    await server.owner(),
    await server.owner(),
  ];
  const flood = (network: number, owner: Client) =>
    tally(times(pair + 2, () => from(network, owner, '/invites', { email })));
  expect(await flood(1, first)).toEqual({ ok: pair, too_many_tries: 2 });
  await first.post('/business/close', first);
  await first.post('/business', BUSINESS);
  expect(await flood(1, first)).toEqual({ too_many_tries: pair + 2 });

  expect(await flood(2, second)).toMatchObject({ ok: subject - pair });
  expect(await from(3, third, '/invites', { email })).toMatchObject({
    headers: { 'retry-after': '86400' },
    error: {
      message:
        'Too many invites were mailed to this address. Try again in 1 day.',
    },
  });
  expect(server.mails()).toHaveLength(subject);
  server.advance({ days: 1 });
  expect(outcome(await from(3, third, '/invites', { email }))).toBe('ok');
});

test('an invite that was refused or could not be mailed uses none of them', async () => {
  const smtp = await mailServer();
  const server = await testServer({
    settings: { rateLimits: true, smtpUrl: smtp.url },
  });
  const { owner: full, rival } = await server.cast();
  await smtp.stop();
  for (let n = 0; n < THROTTLES.inviteRecipient.pair; n++) {
    expect(outcome(await full.post('/invites', { email }))).toBe('plan_limit');
    expect((await rival.post('/invites', { email })).body).toMatchObject({
      delivery: 'failed',
    });
  }
  await smtp.start();
  expect((await rival.post('/invites', { email })).body).toMatchObject({
    delivery: 'mail',
  });
});

test('sign-ups and changes of address share one budget of codes for an address', async () => {
  const smtp = await mailServer();
  const server = await testServer({
    settings: { rateLimits: true, smtpUrl: smtp.url },
  });
  const { pair } = THROTTLES.codeRecipient;
  const rita = await server.resident();
  await tally(
    times(pair - 1, () =>
      rita.post('/me/email', { email, password: PASSWORD }),
    ),
  );
  const signUp = async () =>
    server.as(
      (
        await server.stranger.post<SignedIn>('/auth/sign-up', {
          name: 'Ana',
          email,
          password: PASSWORD,
          role: 'resident',
        })
      ).body,
    );
  await signUp();
  const ana = await signUp();
  expect(smtp.received).toHaveLength(pair);
  expect((await ana.get<Me>('/me')).body.codeSentTo).toBeNull();
  expect((await ana.post('/me/email', { email })).error?.message).toMatch(
    /^Too many codes .* Try again in/,
  );
});

test('a sign-in past the limit ends the session that was used longest ago', async () => {
  const server = await testServer();
  const rita = await server.resident();
  server.advance({ minutes: 1 });
  const tokens = await Promise.all(
    times(LIMITS.sessionsPerUser - 1, () =>
      openSession(server.db, rita.id, server.services.clock()),
    ),
  );
  const { body } = await server.stranger.post<SignedIn>('/auth/sign-in', rita);
  expect(outcome(await rita.get('/me'))).toBe('not_signed_in');
  expect(
    await tally(
      [body.token, ...tokens].map(token => server.as({ token }).get('/me')),
    ),
  ).toEqual({ ok: LIMITS.sessionsPerUser });
});

test('an owner cannot alert an inspector without end by deactivating and reactivating them', async () => {
  const server = await testServer({ settings: { rateLimits: true } });
  const { owner, inspector } = await server.cast();
  const set = async (status: string) =>
    outcome(await owner.patch(`/team/${inspector.id}`, { status }));
  for (let n = 0; n < THROTTLES.reactivation.pair; n++)
    expect([await set('deactivated'), await set('active')]).toEqual([
      'ok',
      'ok',
    ]);

  expect(await set('deactivated')).toBe('ok');
  expect(await set('active')).toBe('too_many_tries');
  server.advance({ days: 1 });
  expect(await set('active')).toBe('ok');
});
