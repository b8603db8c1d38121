import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { generateTown } from '../regions/testing/generateTown';
import { writeArchive } from '../regions/testing/writeArchive';
import { freshEnv, run } from '../testing/command';

const town = generateTown({ lat: -27.485, lng: 152.99 }, 3);

async function withArchive(archive = town.archive) {
  const from = join((await freshEnv()).DATA_DIR, 'town.pmtiles');
  await writeFile(from, archive);
  return { env: await freshEnv(), from };
}

test('a region is added from a file, listed and removed', async () => {
  const { env, from } = await withArchive();
  const added = await run(env, [
    'add-region',
    'toowong',
    'qld',
    '--from',
    from,
  ]);
  expect(added.out).toMatch(
    /^Fetching 0\.0 MB in 1 request for Toowong QLD 4066 .*\nAdded Toowong QLD 4066, with 216 street names and 864 house numbers/,
  );
  expect((await run(env, ['list-regions'])).out).toMatch(
    /^1 {2}Toowong QLD 4066 .* added \d{4}/,
  );
  expect((await run(env, ['remove-region', 'toowong'])).out).toMatch(
    'Removed Toowong',
  );
  expect((await run(env, ['list-regions'])).out).toMatch('are no regions');
});

test.for([
  [['Cairns'], 'does not cover Cairns'],
  [['Toowong', '--km', 'far'], '--km: '],
  [['--bbox=153,-27,152,-28'], '--bbox: '],
  [['Toowong', '--bbox=152,-28,153,-27'], 'Give either a place'],
  [[], 'a region may have 400,000'],
] as const)('add-region %j is refused in one line', async ([args, problem]) => {
  const { env, from } = await withArchive(
    writeArchive(town.tiles, { west: 147, south: -40, east: 160, north: -20 }),
  );
  const { err, status } = await run(env, [
    'add-region',
    ...args,
    '--from',
    from,
  ]);
  expect(err.trimEnd().split('\n')).toEqual([expect.stringContaining(problem)]);
  expect(status).toBe(1);
});
