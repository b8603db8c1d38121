import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Attachment, Job, SentInvite } from '@pestwatch/contract';
import { expect, onTestFinished, test } from 'vitest';
import { pdfOfSize } from '../../server/files/testing/sampleFiles';
import {
  apiOf,
  call,
  completeJob,
  download,
  everyPage,
  fileForm,
  outcomeOf,
} from '../support/api';
import { folderForTest, serverForTest } from '../support/cleanUp';
import { openInbox } from '../support/inbox';
import { photoFile } from '../support/photos';
import { engineSettings, pgCtl } from '../support/postgres';

const eventually = { timeout: 30_000 };

test('while PostgreSQL is down writes are refused clearly, and the server recovers by itself', async () => {
  const server = await serverForTest(await engineSettings('PostgreSQL'));
  const api = apiOf(server);
  const owner = await api.owner();
  const before = await api.publish(owner);
  const save = () =>
    owner.call(
      'PUT',
      '/jobs/7b0c1f0e-58c4-4a53-9d2e-0f6a3c1d9e11',
      completeJob(),
    );

  await pgCtl('stop', '-m', 'immediate');
  const whileDown = await Promise.all([
    outcomeOf(save()),
    outcomeOf(owner.call('GET', '/health')),
  ]).finally(() => pgCtl('start'));
  expect(whileDown).toEqual(
    Array(2).fill({ status: 503, code: 'database_unavailable' }),
  );

  await expect
    .poll(() => outcomeOf(save()), eventually)
    .toEqual({ status: 200 });
  expect(await owner.call('GET', `/jobs/${before.id}`)).toEqual(before);
});

async function smallDisk() {
  const disk = await folderForTest();
  execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=16m', 'tmpfs', disk]);
  onTestFinished(() => void execFileSync('umount', [disk]));
  return disk;
}

test('uploads stop while the database still has room to write', async () => {
  const server = await serverForTest({
    DATA_DIR: join(await smallDisk(), 'data'),
  });
  const api = apiOf(server);
  const owner = await api.owner();
  const upload = async (bytes: number) =>
    outcomeOf(
      owner.call(
        'PUT',
        `/jobs/${(await api.draft(owner)).id}/attachments/${randomUUID()}`,
        fileForm(pdfOfSize(bytes)),
      ),
    );

  for (const bytes of [2 ** 21, 2 ** 19, 2 ** 16]) {
    let outcome = await upload(bytes);
    while (outcome.status === 200) outcome = await upload(bytes);
    expect(outcome).toEqual({ status: 507, code: 'storage_full' });
  }
  for (let count = 0; count < 5; count++)
    expect(await api.publish(owner)).toMatchObject({ status: 'published' });
});

test('a full disk refuses saves and uploads clearly, loses nothing, and recovers once there is room', async () => {
  const disk = await smallDisk();
  const server = await serverForTest({ DATA_DIR: join(disk, 'data') });
  const api = apiOf(server);
  const owner = await api.owner();
  const job = await api.draft(owner);
  const photo = (await photoFile()).buffer;
  const upload = (id: string) =>
    owner.call<Attachment>(
      'PUT',
      `/jobs/${job.id}/attachments/${id}`,
      fileForm(photo),
    );
  const first = await upload(randomUUID());

  const filler = join(disk, 'filler');
  await expect(
    writeFile(filler, Buffer.alloc(16 * 2 ** 20)),
  ).rejects.toMatchObject({ code: 'ENOSPC' });
  const secondId = randomUUID();
  const full = { status: 507, code: 'storage_full' };
  expect(await outcomeOf(upload(secondId))).toEqual(full);
  expect(await outcomeOf(api.draft(owner))).toEqual(full);
  expect(await download(server.url, owner.token, first.url)).toHaveLength(
    first.sizeBytes,
  );

  await rm(filler);
  const second = await upload(secondId);
  await api.draft(owner);
  expect((await owner.call<Job>('GET', `/jobs/${job.id}`)).attachments).toEqual(
    [first, second],
  );
  expect(await everyPage(server.url, owner.token, '/jobs')).toHaveLength(2);
});

test('while the mail server is down an invite is kept and a reset is refused, and mail flows again later', async () => {
  const mail = await openInbox();
  onTestFinished(mail.stop);
  const server = await serverForTest({ SMTP_URL: mail.url });
  const owner = await apiOf(server, mail).owner();
  await mail.stop();
  const reset = (email: string) =>
    outcomeOf(
      call(server.url, null, 'POST', '/auth/password-reset', { email }),
    );

  const invite = await owner.call<SentInvite>('POST', '/invites', {
    email: 'inspector@example.com',
  });
  expect(invite.delivery).toBe('failed');
  for (const email of [owner.email, 'unknown@example.com']) {
    expect(await reset(email)).toEqual({
      status: 503,
      code: 'mail_unavailable',
    });
  }

  await mail.start();
  const resent = await owner.call<SentInvite>(
    'POST',
    `/invites/${invite.id}/resend`,
  );
  expect(resent.delivery).toBe('mail');
  expect(mail.codeFor(invite.email)).toBe(resent.code);
  expect(await reset(owner.email)).toEqual({ status: 200 });
  await expect
    .poll(() => mail.mailsTo(owner.email), eventually)
    .toHaveLength(2);
});
