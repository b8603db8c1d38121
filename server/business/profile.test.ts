import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Business, Me } from '@pestwatch/contract';
import sharp from 'sharp';
import { glob } from 'tinyglobby';
import { expect, test } from 'vitest';
import { saveDraft } from '../jobs/testing/sampleJobs';
import { BUSINESS } from '../testing/people';
import { geotaggedPhoto } from '../testing/pictures';
import { outcome, tally, times } from '../testing/replies';
import { testServer } from '../testing/testServer';
import type { TestServer } from '../testing/testServer';

const storedFiles = ({ services }: TestServer) =>
  glob('**', { cwd: join(services.settings.dataDir, 'files'), absolute: true });

test('Check 1: onboarding makes a free business with no jobs, owned by the caller', async () => {
  const rita = await (await testServer()).resident();
  const { body: business } = await rita.post<Business>('/business', {
    ...BUSINESS,
    plan: 'pro',
  });
  expect(business).toMatchObject({ ...BUSINESS, plan: 'free', logoUrl: null });
  expect((await rita.get<Me>('/me')).body).toMatchObject({
    user: { role: 'owner' },
    business,
    membership: { role: 'owner', status: 'active' },
  });
  expect((await rita.get('/stats')).body).toMatchObject({
    thisMonth: 0,
    growthPercent: null,
  });
});

test('onboarding sent five times at once makes one business', async () => {
  const server = await testServer();
  const rita = await server.resident();
  expect(await tally(times(5, () => rita.post('/business', BUSINESS)))).toEqual(
    { ok: 1, already_a_member: 4 },
  );
  expect(
    await server.db.selectFrom('businesses').select('id').execute(),
  ).toHaveLength(1);
});

test('an editor who registers a business stays an editor', async () => {
  const editor = await (await testServer()).editor();
  await editor.post('/business', BUSINESS);
  expect((await editor.get<Me>('/me')).body).toMatchObject({
    user: { role: 'editor' },
    membership: { role: 'owner' },
  });
});

test.each([
  { licenceNo: 'TPCL #877175', phone: '13 12 34' },
  { licenceNo: '0012345', phone: '+61 412 345 678' },
  {
    licenceNo: 'N/A',
    phone: '(415) 555-0132',
    timeZone: 'America/Los_Angeles',
  },
  { centerLat: 0, centerLng: 0, serviceRadiusKm: 200 },
  {},
])(
  'an edit keeps %o as typed, and leaves the rest and the plan alone',
  async change => {
    const owner = await (await testServer()).owner();
    const { body } = await owner.patch<Business>('/business', {
      ...change,
      plan: 'pro',
    });
    expect(body).toMatchObject({ ...BUSINESS, ...change, plan: 'free' });
    expect((await owner.get<Me>('/me')).body.business).toEqual(body);
  },
);

test('each bad field of an edit gets its own message', async () => {
  const owner = await (await testServer()).owner();
  const bad = {
    licenceNo: 'x'.repeat(61),
    phone: 'call me',
    serviceRadiusKm: 4,
    timeZone: 'Mars/Olympus',
  };
  expect(
    Object.keys((await owner.patch('/business', bad)).error?.fields ?? {}),
  ).toEqual(Object.keys(bad));
});

test('F10: a geotagged portrait logo is upright, and nothing stored or served holds its position', async () => {
  const server = await testServer();
  const { owner, resident } = await server.cast();
  const { body } = await owner.upload<Business>(
    '/business/logo',
    await geotaggedPhoto(),
  );
  const served = await resident.get(body.logoUrl ?? '');
  const stored = await Promise.all(
    (await storedFiles(server)).map(path => readFile(path)),
  );
  for (const bytes of [served.raw, ...stored]) {
    const { width, height, exif } = await sharp(bytes).metadata();
    expect({ width, height, exif }).toEqual({
      width: 20,
      height: 40,
      exif: undefined,
    });
  }
});

test('a new logo replaces the old one on disk, and a PDF is no logo', async () => {
  const server = await testServer();
  const owner = await server.owner();
  const setLogo = async () =>
    (await owner.upload<Business>('/business/logo', await geotaggedPhoto()))
      .body.logoUrl ?? '';
  const [old, current] = [await setLogo(), await setLogo()];
  expect(
    outcome(
      await owner.upload('/business/logo', Buffer.from('%PDF-1.4\n%%EOF')),
    ),
  ).toBe('unsupported_file');
  expect(await tally([owner.get(old), owner.get(current)])).toEqual({
    not_found: 1,
    ok: 1,
  });
  await expect
    .poll(() => storedFiles(server), { timeout: 20_000 })
    .toHaveLength(2);
});

test('a removed logo leaves the profile and the disk', async () => {
  const server = await testServer();
  const owner = await server.owner();
  await owner.upload('/business/logo', await geotaggedPhoto());
  expect((await owner.delete('/business/logo')).body).toMatchObject({
    logoUrl: null,
  });
  await expect.poll(() => storedFiles(server), { timeout: 20_000 }).toEqual([]);
});

test("a job's photo cannot be fetched as a logo", async () => {
  const server = await testServer();
  const { owner, resident } = await server.cast();
  const { id } = await saveDraft(owner);
  await owner.upload(`/jobs/${id}/attachments/${id}`, await geotaggedPhoto());
  const [key] =
    /[\da-f-]{36}$/m.exec((await storedFiles(server)).join('\n')) ?? [];
  expect(outcome(await resident.get(`/logos/${key}`))).toBe('not_found');
});
