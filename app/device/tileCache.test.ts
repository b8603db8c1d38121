import { memoryFs } from './testing/memoryFs';
import { readTile, TILE_CACHE_BYTES, writeTile } from './tileCache';

const THIRD_OF_THE_CACHE = 'AAAA'.repeat(Math.floor(TILE_CACHE_BYTES / 9));

test('tiles kept by an earlier run are found', async () => {
  memoryFs.files.set('/app/Caches/tiles/1%2F2%2F3', Uint8Array.of(1, 2, 3));
  expect(await readTile('1/2/3')).toBe('AQID');
});

test('a tile that the OS cleared reads as missing', async () => {
  await writeTile('4/5/6', 'AQID');
  memoryFs.files.clear();
  expect(await readTile('4/5/6')).toBeUndefined();
});

test('a full cache drops the tile that was seen longest ago', async () => {
  jest
    .spyOn(memoryFs, 'writeFile')
    .mockImplementation(
      async path => void memoryFs.files.set(path, Uint8Array.of(0)),
    );
  await readTile('1/2/3');
  for (const key of ['a', 'b', 'c']) await writeTile(key, THIRD_OF_THE_CACHE);
  await readTile('a');

  await writeTile('d', THIRD_OF_THE_CACHE);

  expect((await memoryFs.readdir('/app/Caches/tiles')).sort()).toEqual([
    'a',
    'c',
    'd',
  ]);
});
