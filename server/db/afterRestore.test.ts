import { expect, test } from 'vitest';
import { article, request } from '../testing/sampleRecords';
import { testServer } from '../testing/testServer';
import { openSession } from '../users/sessions';
import { afterRestore } from './afterRestore';
import { transact } from './transaction';

test('a version of an article or a request is not used again after a restore', async () => {
  const server = await testServer();
  const { db, clock } = server.services;
  const cast = await server.cast();
  const scene = { ...cast, server, caller: cast.owner };
  const articlePath = `/news/${(await article(scene)).id}`;
  const requestPath = `/requests/${(await request(scene)).id}`;

  await transact(db, tx => afterRestore(tx, clock()));
  const signIn = async ({ id }: { id: string }) =>
    server.as({ token: await openSession(db, id, clock()) });
  const editor = await signIn(cast.editor);
  const owner = await signIn(cast.owner);
  const newer = [
    await editor.patch(articlePath, { title: 'Newer' }),
    await owner.patch(requestPath, {
      status: 'accepted',
      scheduledAt: '2027-03-21T09:00:00+10:00',
    }),
  ];
  expect(newer).toMatchObject([{ status: 200 }, { status: 200 }]);

  // Version 2 was also given out between the backup and the restore.
  const older = [
    await editor.patch(articlePath, { title: 'Older', baseVersion: 2 }),
    await owner.patch(requestPath, { status: 'cancelled', baseVersion: 2 }),
  ];
  const stale = { status: 409, body: { error: { code: 'stale_version' } } };
  expect(older).toMatchObject([stale, stale]);
});
