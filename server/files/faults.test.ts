import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { request } from 'node:http';
import type { IncomingMessage, OutgoingHttpHeaders } from 'node:http';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { API_PREFIX } from '../http/routes';
import { storedPath, writeDurably } from './disk';
import { listNewFile, sweepLooseFiles } from './looseFiles';
import { PDF, pdfOfSize } from './testing/sampleFiles';
import { uploadRig } from './testing/uploadRig';

const MULTIPART = { 'content-type': 'multipart/form-data; boundary=edge' };
const partHead = (field = 'file') =>
  `--edge\r\ncontent-disposition: form-data; name="${field}"; filename="a.pdf"\r\n\r\n`;
const END = '--edge--\r\n';

async function startUpload(
  rig: Awaited<ReturnType<typeof uploadRig>>,
  path: string,
  headers?: OutgoingHttpHeaders,
) {
  const upload = request((await rig.server.listen()) + API_PREFIX + path, {
    method: 'PUT',
    headers: {
      ...MULTIPART,
      ...headers,
      authorization: `Bearer ${rig.owner.token}`,
    },
  });
  upload.on('error', () => {}).write(partHead());
  onTestFinished(() => void upload.destroy());
  return upload;
}

test.each([
  ['announces its size', { 'content-length': 50 * 2 ** 20 }, 1024],
  ['does not', {}, 11 * 2 ** 20],
])(
  'an oversize upload that %s is refused before it ends',
  async (_name, headers, sentBytes) => {
    const rig = await uploadRig();
    const upload = await startUpload(rig, rig.newPath(), headers);
    upload.write(pdfOfSize(sentBytes));
    const [reply] = (await once(upload, 'response')) as [IncomingMessage];
    expect([reply.statusCode, rig.onDisk()]).toEqual([413, []]);
  },
);

test('an upload that outlasts its business is refused, and leaves nothing behind', async () => {
  const rig = await uploadRig();
  const { owner } = rig;
  await owner.post(`${rig.jobPath}/publish`);
  const upload = await startUpload(rig, rig.newPath());
  // More than the sockets hold, so it has been let in and is being read.
  await new Promise(written => upload.write(pdfOfSize(8 * 2 ** 20), written));
  await owner.post('/business/close', { password: owner.password });
  upload.end(`\r\n${END}`);

  const [reply] = (await once(upload, 'response')) as [IncomingMessage];
  expect([reply.statusCode, rig.onDisk()]).toEqual([403, []]);
});

test("a file's name is percent-decoded, as a phone needs, and loses its folders", async () => {
  const { attach } = await uploadRig();
  expect((await attach(PDF, '..%2F..%5Cplan%20%C3%A9.pdf')).body.name).toBe(
    'plan é.pdf',
  );
});

test('an upload that breaks off leaves nothing behind, and can be sent again', async () => {
  const rig = await uploadRig();
  const path = rig.newPath();
  const upload = await startUpload(rig, path);
  await new Promise(written => upload.write(pdfOfSize(8 * 2 ** 20), written));
  upload.destroy();

  expect((await rig.owner.upload(path, PDF)).body).toMatchObject({
    sizeBytes: PDF.length,
  });
  expect(rig.onDisk()).toHaveLength(1);
  expect(rig.server.logs.join()).not.toContain('internal');
});

test.each([
  ['with no end', MULTIPART, `${partHead()}${PDF}`],
  ['with no file', MULTIPART, END],
  ['with no body', MULTIPART, ''],
  ['under another field', MULTIPART, `${partHead('photo')}${PDF}\r\n${END}`],
  [
    'with two files',
    MULTIPART,
    `${partHead()}${PDF}\r\n${partHead()}${PDF}\r\n${END}`,
  ],
  ['with no boundary', { 'content-type': 'multipart/form-data' }, `${PDF}`],
  ['that is JSON', { 'content-type': 'application/json' }, '{}'],
])('an upload %s is refused', async (_name, headers, payload) => {
  const { owner, newPath, onDisk } = await uploadRig();
  const reply = await owner.send(newPath(), {
    method: 'PUT',
    headers,
    payload,
  });
  expect([reply.status, onDisk()]).toEqual([422, []]);
});

test('a sweep removes what a killed process left, and spares what a live one is writing', async () => {
  const { server, attach, onDisk } = await uploadRig();
  const { db, clock, settings } = server.services;
  await attach(PDF);
  const [halfWritten, neverRecorded, underWay] = [
    randomUUID(),
    randomUUID(),
    randomUUID(),
  ];
  const kept = onDisk();

  await listNewFile(db, halfWritten, clock());
  writeFileSync(join(settings.dataDir, 'tmp', halfWritten), PDF);
  await listNewFile(db, neverRecorded, clock());
  await writeDurably(settings.dataDir, neverRecorded, PDF);
  server.advance({ minutes: 6 });
  await listNewFile(db, underWay, clock());
  await writeDurably(settings.dataDir, underWay, PDF);

  await sweepLooseFiles((await server.twin()).services);
  expect(onDisk().sort()).toEqual(
    [...kept, storedPath(settings.dataDir, underWay)].sort(),
  );
});
