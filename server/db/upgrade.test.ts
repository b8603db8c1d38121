import type { MapArea, Page, Stats } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { PASSWORD } from '../testing/people';
import {
  RELEASED,
  RELEASED_ANSWERS,
  checksum,
  releasedServer,
} from '../testing/releasedServer';
import { afterRestore } from './afterRestore';
import { transact } from './transaction';

test('all that the last release answered is still answered from its data', async () => {
  const people = await releasedServer();
  for (const { who, path, status, body } of RELEASED_ANSWERS) {
    const reply = await people[who].get(path);
    // That release gave pins in no fixed order.
    if (path.startsWith('/jobs/map'))
      (body as Page<MapArea>).items.sort((one, other) =>
        one.jobId! < other.jobId! ? -1 : 1,
      );
    // That release had no rows for a job without a species or suburb.
    if (path === '/stats' && status === 200) {
      const stats = reply.body as Stats;
      stats.bySpecies = stats.bySpecies.filter(
        row => row.species !== 'not-recorded',
      );
      stats.topSuburbs = stats.topSuburbs.filter(
        row => row.suburb !== 'Not recorded',
      );
    }
    expect
      .soft(
        { status: reply.status, body: reply.body ?? checksum(reply.raw) },
        `${who}: ${path}`,
      )
      .toMatchObject({ status, body });
  }
});

test("the last release's passwords, codes and versions still work", async () => {
  const { server, owner, inspector } = await releasedServer();
  const { openInvite, reset, jobs } = RELEASED;
  const replies = [
    await server.stranger.post('/auth/sign-in', {
      email: owner.email,
      password: PASSWORD,
    }),
    await server.stranger.post('/auth/sign-up', {
      name: 'Ivy Invited',
      email: openInvite.email,
      password: PASSWORD,
      inviteCode: openInvite.code,
    }),
    await server.stranger.post('/auth/password-reset/confirm', {
      ...reset,
      password: 'another long password',
    }),
    await inspector.put(`/jobs/${jobs.draft}`, {
      notes: 'New.',
      baseVersion: 2,
    }),
    await owner.put(`/jobs/${jobs.deleted}`, { notes: 'Late.' }),
  ];
  expect(replies.map(reply => reply.status)).toEqual([200, 200, 204, 200, 409]);
});

test('a restore ends the codes that the backup held', async () => {
  const { server } = await releasedServer();
  const { openInvite, reset } = RELEASED;
  await transact(server.db, tx => afterRestore(tx));
  const replies = [
    await server.stranger.post('/auth/sign-up', {
      name: 'Ivy Invited',
      email: openInvite.email,
      password: PASSWORD,
      inviteCode: openInvite.code,
    }),
    await server.stranger.post('/auth/password-reset/confirm', {
      ...reset,
      password: PASSWORD,
    }),
  ];
  expect(replies.map(reply => reply.error?.code)).toEqual([
    'invite_expired',
    'reset_invalid',
  ]);
});
