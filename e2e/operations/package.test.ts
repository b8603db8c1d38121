import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import type { Attachment, Page, Place } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { apiOf, everyPage, fileForm } from '../support/api';
import { folderForTest, serverForTest } from '../support/cleanUp';
import { photoFile } from '../support/photos';
import { HOME, kmNorth } from '../support/places';

const ROOT = resolve(import.meta.dirname, '../..');
// Where SQLite has to be compiled, leaving it unoptimised saves over a minute.
const env = { ...process.env, CFLAGS: '-O0', CXXFLAGS: '-O0' };
const npm = (cwd: string, ...args: string[]) =>
  promisify(execFile)('npm', args, { cwd, env });

async function packed(folder: string): Promise<string> {
  // Without scripts, so that dist/ is not rebuilt under other running tests.
  await npm(ROOT, 'pack', '--ignore-scripts', '--pack-destination', folder);
  return join(folder, (await readdir(folder))[0]!);
}

// INSTALL_FROM takes any npm source, such as git+file:///path/to/the/repository.
test(
  'installed outside the checkout, the package runs the core job without React Native',
  { timeout: 1_200_000 },
  async () => {
    const folder = await folderForTest();
    await npm(
      folder,
      'install',
      '--prefix',
      '.',
      process.env.INSTALL_FROM ?? (await packed(folder)),
    );
    expect(
      (await readdir(join(folder, 'node_modules'))).filter(name =>
        name.includes('react'),
      ),
    ).toEqual([]);

    const server = await serverForTest(
      {},
      join(folder, 'node_modules/.bin/pestwatch'),
    );
    const script = (await (await fetch(server.url)).text()).match(
      /<script[^>]* src="([^"]+)"/,
    )![1]!;
    expect(
      (await fetch(new URL(script, server.url))).headers.get('content-type'),
    ).toContain('javascript');
    expect((await fetch(`${server.url}/api/v1/tiles/4/14/9`)).status).toBe(200);

    const api = apiOf(server);
    const inspector = await api.inspector(await api.owner());
    const resident = await api.resident();
    await api.property(resident, kmNorth(HOME, 1.2));
    const places = await inspector.call<Page<Place>>(
      'GET',
      '/geocode?q=paddington+qld',
    );
    expect(places.items[0]?.suburb).toBe('Paddington');

    const job = await api.draft(inspector);
    const file = await inspector.call<Attachment>(
      'PUT',
      `/jobs/${job.id}/attachments/${randomUUID()}`,
      fileForm((await photoFile()).buffer, 'photo.jpg'),
    );
    expect(file.thumbnailUrl).not.toBeNull();
    await inspector.call('POST', `/jobs/${job.id}/publish`);
    expect(
      await everyPage(server.url, resident.token, '/alerts'),
    ).toMatchObject([{ kind: 'infestation', jobId: job.id }]);
  },
);
