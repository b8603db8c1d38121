import type {
  Invite,
  Me,
  Page,
  SentInvite,
  SignedIn,
  TeamMember,
} from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { codeIn, mailServer } from '../testing/mail';
import { PASSWORD } from '../testing/people';
import { outcome, tally, times } from '../testing/replies';
import { testServer } from '../testing/testServer';
import type { Person } from '../testing/testServer';

const invite = async (owner: Person, { email }: { email: string }) =>
  (await owner.post<SentInvite>('/invites', { email })).body;
const openInvites = async (owner: Person) =>
  (await owner.get<Page<Invite>>('/invites')).body.items;

async function invited() {
  const server = await testServer();
  const [owner, rita] = [await server.owner(), await server.resident()];
  return { server, owner, rita, sent: await invite(owner, rita) };
}

test('Check 2: a redeemed code makes an active inspector, and fails the second time', async () => {
  const { server, owner, rita, sent } = await invited();
  expect(sent).toMatchObject({
    delivery: 'outbox',
    expired: false,
    expiresAt: '2027-03-22T02:00:00.000Z',
  });
  expect(sent.code).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
  expect(codeIn(server.mails()[0]?.text)).toBe(sent.code);

  const code = sent.code.toLowerCase().replace(/^.../, '$& ');
  expect((await rita.post('/invites/redeem', { code })).body).toMatchObject({
    businessId: owner.businessId,
    role: 'inspector',
  });
  expect(
    (await owner.get<Page<TeamMember>>('/team')).body.items,
  ).toContainEqual(
    expect.objectContaining({
      userId: rita.id,
      name: rita.name,
      email: rita.email,
      status: 'active',
    }),
  );
  expect((await rita.get<Me>('/me')).body.user.role).toBe('inspector');
  expect(await openInvites(owner)).toEqual([]);
  expect(outcome(await rita.post('/invites/redeem', { code }))).toBe(
    'invite_used',
  );
});

test('signing up with a code joins at once, and a refused code leaves no account', async () => {
  const server = await testServer();
  const owner = await server.owner();
  const ian = { name: 'Ian', email: 'Ian@Example.com', password: PASSWORD };
  const signUp = (inviteCode: string) =>
    server.stranger.post<SignedIn>('/auth/sign-up', { ...ian, inviteCode });
  const stale = await invite(owner, ian);
  server.advance({ days: 8 });
  expect((await signUp('AAAAAA')).error?.fields).toHaveProperty('inviteCode');
  expect(outcome(await signUp(stale.code))).toBe('invite_expired');

  const { body } = await signUp((await invite(owner, ian)).code);
  expect(body.user.role).toBe('inspector');
  expect((await server.as(body).get<Me>('/me')).body.business?.id).toBe(
    owner.businessId,
  );
});

test('F16: a code redeemed on its eighth day says that it expired, and the owner can send a new one', async () => {
  const { server, owner, rita, sent } = await invited();
  server.advance({ days: 7, minutes: 1 });
  expect((await rita.post('/invites/redeem', sent)).error).toMatchObject({
    code: 'invite_expired',
    message: expect.stringContaining('expired'),
  });
  expect(await openInvites(owner)).toMatchObject([
    { id: sent.id, expired: true },
  ]);

  const resent = await owner.post<SentInvite>(`/invites/${sent.id}/resend`);
  expect(resent.body).toMatchObject({ id: sent.id, expired: false });
  expect(outcome(await rita.post('/invites/redeem', sent))).toBe(
    'invite_invalid',
  );
  expect(outcome(await rita.post('/invites/redeem', resent.body))).toBe('ok');
});

test('anyone else gets one refusal, whether the code is good, expired, used or made up', async () => {
  const { server, owner, rita, sent } = await invited();
  const other = await server.resident();
  const expired = await invite(owner, { email: 'late@example.com' });
  await rita.post('/invites/redeem', sent);
  server.advance({ days: 8 });
  const good = await invite(owner, { email: 'new@example.com' });

  const madeUp = await other.post('/invites/redeem', { code: 'AAAAAA' });
  expect(outcome(madeUp)).toBe('invite_invalid');
  for (const real of [good, expired, sent])
    expect((await other.post('/invites/redeem', real)).body).toEqual(
      madeUp.body,
    );
});

test('parallel redemptions of one code let exactly one through', async () => {
  const { server, rita, sent } = await invited();
  const twin = (await server.twin()).as(rita);
  expect(
    await tally(
      times(10, n => (n % 2 ? rita : twin).post('/invites/redeem', sent)),
    ),
  ).toEqual({ ok: 1, invite_used: 9 });
});

test('codes of two businesses redeemed at once make one membership', async () => {
  const { server, rita, sent } = await invited();
  const other = await invite(await server.owner(), rita);
  expect(
    await tally([sent, other].map(code => rita.post('/invites/redeem', code))),
  ).toEqual({ ok: 1, already_a_member: 1 });
});

test('only its own business can revoke or resend an invite, and a revoked code is dead', async () => {
  const { server, owner, rita, sent } = await invited();
  const rival = await server.owner();
  expect(
    await tally([
      rival.delete(`/invites/${sent.id}`),
      rival.post(`/invites/${sent.id}/resend`),
    ]),
  ).toEqual({ not_found: 2 });
  expect((await owner.delete(`/invites/${sent.id}`)).status).toBe(204);
  expect(outcome(await rita.post('/invites/redeem', sent))).toBe(
    'invite_invalid',
  );
});

test('inviting an email twice keeps one invite, and inviting a colleague says so', async () => {
  const { owner, rita, sent } = await invited();
  const again = await invite(owner, rita);
  expect(await openInvites(owner)).toMatchObject([
    { id: sent.id, code: again.code },
  ]);
  expect(
    (await owner.post('/invites', { email: owner.email })).error?.fields,
  ).toEqual({ email: 'This person is already on your team.' });
});

test('an invite that could not be mailed still works, and mail resumes without a restart', async () => {
  const smtp = await mailServer();
  const server = await testServer({ settings: { smtpUrl: smtp.url } });
  const [owner, rita] = [
    await server.owner({ name: 'Bugs\r\nBcc: spy@example.com' }),
    await server.resident(),
  ];
  await smtp.stop();
  const unmailed = await invite(owner, rita);
  expect(unmailed.delivery).toBe('failed');
  expect(outcome(await rita.post('/invites/redeem', unmailed))).toBe('ok');

  await smtp.start();
  const mailed = await invite(owner, { email: 'ian@example.com' });
  expect(mailed.delivery).toBe('mail');
  expect(smtp.received).toEqual([
    {
      recipients: ['ian@example.com'],
      message: expect.stringContaining(mailed.code),
    },
  ]);
  expect(smtp.received[0]?.message).not.toMatch(/^Bcc:/m);
});
