import { withDefaultSettings } from '@pestwatch/contract';
import type { Me, SignedIn } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { outcome, tally, times } from '../testing/replies';
import { testServer } from '../testing/testServer';
import { removeExpired } from '../users/expiry';

const ANA = {
  name: 'Ana',
  email: 'ana@example.com',
  password: 'correct horse',
  role: 'resident',
};

test('a new account is signed in, and signs in again with its email in any case', async () => {
  const server = await testServer();
  const made = await server.stranger.post<SignedIn>('/auth/sign-up', {
    ...ANA,
    email: ' Ana@Example.COM ',
  });
  expect(made.body.user).toEqual({
    id: expect.any(String),
    authId: expect.any(String),
    role: 'resident',
    name: 'Ana',
    email: ANA.email,
    phone: null,
    emailConfirmed: false,
    licenceNo: null,
    pushTokens: [],
    notificationSettings: withDefaultSettings(),
    createdAt: '2027-03-15T02:00:00.000Z',
  });

  const again = await server.stranger.post<SignedIn>('/auth/sign-in', {
    ...ANA,
    email: 'ANA@example.com ',
  });
  expect((await server.as(again.body).get('/me')).body).toEqual({
    user: made.body.user,
    business: null,
    membership: null,
    ownerId: null,
    emailStep: null,
    codeSentTo: null,
  });
});

test('the password is stored as argon2id, and the token not at all', async () => {
  const server = await testServer();
  const { body } = await server.stranger.post<SignedIn>('/auth/sign-up', ANA);
  const stored = await server.db
    .selectFrom(['users', 'sessions'])
    .select(['passwordHash', 'sessions.id'])
    .executeTakeFirstOrThrow();
  expect(stored.passwordHash).toMatch(/^\$argon2id\$/);
  expect(stored.id).not.toContain(body.token);
  expect(outcome(await server.as({ token: stored.id }).get('/me'))).toBe(
    'not_signed_in',
  );
});

test('a wrong password and an unknown email get the same answer', async () => {
  const server = await testServer();
  const { email } = await server.resident();
  const wrong = await server.stranger.post('/auth/sign-in', {
    email,
    password: 'not the one',
  });
  const unknown = await server.stranger.post('/auth/sign-in', ANA);
  expect(wrong.status).toBe(401);
  expect(unknown.body).toEqual(wrong.body);
});

test('a password works however the keyboard spells its accents', async () => {
  const { stranger } = await testServer();
  await stranger.post('/auth/sign-up', {
    ...ANA,
    password: 'caf\u00e9 au lait',
  });
  expect(
    outcome(
      await stranger.post('/auth/sign-in', {
        ...ANA,
        password: 'cafe\u0301 au lait',
      }),
    ),
  ).toBe('ok');
});

test('parallel sign-ups with one email make one account', async () => {
  const { stranger } = await testServer();
  expect(
    await tally(times(5, () => stranger.post('/auth/sign-up', ANA))),
  ).toEqual({ ok: 1, email_taken: 4 });
});

test.each([
  ['role', { role: 'editor' }],
  ['role', { role: 'inspector' }],
  ['role', { role: undefined }],
  ['password', { password: '1234567' }],
  ['password', { password: 'x'.repeat(129) }],
  ['email', { email: 'ana@example' }],
  ['name', { name: '  ' }],
])('sign-up refuses a bad %s beside that field: %o', async (field, change) => {
  const { stranger } = await testServer();
  const { status, error } = await stranger.post('/auth/sign-up', {
    ...ANA,
    ...change,
  });
  expect(status).toBe(422);
  expect(error?.fields).toEqual({ [field]: error?.message });
});

test('unfinished onboarding shows at the next sign-in as an owner with no business', async () => {
  const server = await testServer();
  await server.stranger.post('/auth/sign-up', { ...ANA, role: 'owner' });
  const { body } = await server.stranger.post<SignedIn>('/auth/sign-in', ANA);
  expect((await server.as(body).get<Me>('/me')).body).toMatchObject({
    user: { role: 'owner' },
    business: null,
  });
});

test('a session ends after 90 days without use, and use keeps it', async () => {
  const server = await testServer();
  const [regular, absent] = [await server.resident(), await server.resident()];
  server.advance({ days: 89 });
  await regular.get('/me');
  server.advance({ days: 1 });
  expect(outcome(await absent.get('/me'))).toBe('not_signed_in');

  await removeExpired(server.services);
  expect(
    await server.db.selectFrom('sessions').select('userId').execute(),
  ).toEqual([{ userId: regular.id }]);
  expect(outcome(await regular.get('/me'))).toBe('ok');
});

test("signing out ends that device's session and push token, and tells its live connections", async () => {
  const server = await testServer();
  const phone = await server.resident();
  const tablet = server.as(
    (await server.stranger.post<SignedIn>('/auth/sign-in', phone)).body,
  );
  await phone.put('/me/push-token', { token: 'phone' });
  await tablet.put('/me/push-token', { token: 'tablet' });
  const pushTokens = async () =>
    (await tablet.get<Me>('/me')).body.user.pushTokens.sort();
  expect(await pushTokens()).toEqual(['phone', 'tablet']);
  const ended: string[] = [];
  server.services.signals.listen('sessionsEnded', ids => ended.push(...ids));

  expect((await phone.post('/auth/sign-out')).status).toBe(204);
  expect(outcome(await phone.get('/me'))).toBe('not_signed_in');
  expect(await pushTokens()).toEqual(['tablet']);
  expect(ended).toHaveLength(1);
});

test('requests that arrive together are each answered as their own caller', async () => {
  const server = await testServer();
  const people = await Promise.all(times(20, () => server.resident()));
  const replies = await Promise.all(
    [server.as({ token: 'made-up' }), ...people].map(caller =>
      caller.get<Partial<Me>>('/me'),
    ),
  );
  expect(replies.map(reply => reply.body.user?.id)).toEqual([
    undefined,
    ...people.map(person => person.id),
  ]);
});
