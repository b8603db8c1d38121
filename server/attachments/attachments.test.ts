import type { Attachment, Job, Page } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { PDF, plainImage } from '../files/testing/sampleFiles';
import { uploadRig } from '../files/testing/uploadRig';
import { accepted, saveDraft } from '../jobs/testing/sampleJobs';

test('files are listed in the order they came, and do not change the version', async () => {
  const { owner, attach, readJob } = await uploadRig();
  const attachments: Attachment[] = [];
  for (const name of ['c.pdf', 'a.pdf', 'b.pdf'])
    attachments.push((await attach(PDF, name)).body);
  expect(await readJob()).toMatchObject({ version: 1, attachments });
  expect((await owner.get<Page<Job>>('/jobs')).body.items).toMatchObject([
    { attachments },
  ]);
});

test('of 14 parallel uploads through two servers ten are kept, and removing one makes room', async () => {
  const { server, owner, newPath, attach, readJob, onDisk } = await uploadRig();
  const clients = [owner, (await server.twin()).as(owner)];
  const replies = await Promise.all(
    Array.from({ length: 14 }, (_, n) =>
      clients[n % 2]!.upload(newPath(), PDF),
    ),
  );
  expect(replies.flatMap(reply => reply.error?.code ?? [])).toEqual(
    Array(4).fill('too_many_attachments'),
  );
  expect(onDisk()).toHaveLength(10);

  await owner.delete((await readJob()).attachments[0]!.url);
  expect([(await attach(PDF)).status, (await attach(PDF)).status]).toEqual([
    200, 422,
  ]);
});

test('one upload sent three times at once is one file', async () => {
  const { owner, newPath, readJob, onDisk } = await uploadRig();
  const path = newPath();
  const sent = await Promise.all(
    [1, 2, 3].map(() => accepted(owner.upload(path, PDF))),
  );
  expect((await readJob()).attachments).toEqual([sent[0]]);
  await expect.poll(onDisk).toHaveLength(1);
});

test('a removed file is erased and never comes back, even if its upload had not arrived', async () => {
  const { owner, attach, newPath, readJob, onDisk } = await uploadRig();
  for (const path of [(await attach(await plainImage())).body.url, newPath()]) {
    expect([
      (await owner.delete(path)).status,
      (await owner.delete(path)).status,
    ]).toEqual([204, 204]);
    expect((await owner.upload(path, PDF)).error?.code).toBe(
      'attachment_deleted',
    );
    expect((await owner.get(path)).status).toBe(404);
  }
  expect((await readJob()).attachments).toEqual([]);
  await expect.poll(onDisk).toEqual([]);
});

test('deleting a draft erases its files, and refuses a late one', async () => {
  const { owner, jobPath, attach, onDisk } = await uploadRig();
  await attach(await plainImage());
  await owner.delete(jobPath);
  expect((await attach(PDF)).error?.code).toBe('job_deleted');
  await expect.poll(onDisk).toEqual([]);
});

test('only active members download a file, also one that they have cached', async () => {
  const { server, owner, attach } = await uploadRig();
  const inspector = await server.inspector(owner);
  const { url } = (await attach(PDF)).body;
  const headers = {
    'if-none-match': String((await inspector.get(url)).headers.etag),
  };
  expect((await inspector.send(url, { headers })).status).toBe(304);

  await owner.patch(`/team/${inspector.id}`, { status: 'deactivated' });
  const outsiders = [
    inspector,
    await server.owner(),
    await server.editor(),
    server.stranger,
  ];
  const replies = await Promise.all(
    outsiders.map(client => client.send(url, { headers })),
  );
  expect(replies.map(reply => reply.status)).toEqual([403, 404, 403, 401]);
});

test('closing a business keeps its published jobs, and erases the rest and every file', async () => {
  const { server, owner, jobPath, attach, onDisk } = await uploadRig();
  await attach(await plainImage());
  const { id } = await accepted(owner.post<Job>(`${jobPath}/publish`));
  await saveDraft(owner);
  await owner.post(`/jobs/${(await saveDraft(owner)).id}/archive`);

  await accepted(owner.post('/business/close', { password: owner.password }));
  expect(await server.db.selectFrom('jobs').select('id').execute()).toEqual([
    { id },
  ]);
  expect((await owner.get(`/public/jobs/${id}`)).status).toBe(200);
  expect(
    (await owner.get(`/public/companies/${owner.businessId}`)).body,
  ).toMatchObject({ closed: true });
  await expect.poll(onDisk).toEqual([]);
});
