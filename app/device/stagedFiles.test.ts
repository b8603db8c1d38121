import { mimeOf } from './fileType';
import {
  removeStaged,
  stagedForm,
  stagedBytes,
  stagedUri,
  stageFile,
} from './stagedFiles';
import { memoryFs } from './testing/memoryFs';

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3);

function picked(bytes = JPEG) {
  memoryFs.files.set('/tmp/roof void.jpg', bytes);
  return { uri: 'file:///tmp/roof%20void.jpg', name: 'roof void.jpg' };
}

beforeEach(() => {
  memoryFs.files.clear();
  memoryFs.DocumentDirectoryPath = '/app/Documents';
});
afterEach(() => jest.restoreAllMocks());

test("F2: a staged photo outlives the picker's temporary file", async () => {
  expect(await stageFile(picked(), 'a')).toEqual({ name: 'a', sizeBytes: 7 });

  expect(memoryFs.files.has('/tmp/roof void.jpg')).toBe(false);
  expect(mimeOf(await stagedBytes('a'))).toBe('image/jpeg');
});

test('F3: a staged photo opens and uploads after the documents folder moves', async () => {
  await stageFile(picked(), 'a');
  memoryFs.files.clear();
  memoryFs.DocumentDirectoryPath = '/new app/Documents';
  memoryFs.files.set('/new app/Documents/staged/a.staged', JPEG);
  const append = jest.spyOn(FormData.prototype, 'append');

  await stagedForm('a');

  const uri = 'file:///new%20app/Documents/staged/a.staged';
  expect(await stagedUri('a')).toBe(uri);
  expect(append).toHaveBeenCalledWith('file', expect.objectContaining({ uri }));
});

test('a copy that fails halfway leaves nothing behind', async () => {
  jest.spyOn(memoryFs, 'copyFile').mockImplementation(async (_from, to) => {
    memoryFs.files.set(to, JPEG.subarray(0, 2));
    throw new Error('ENOSPC');
  });

  await expect(stageFile(picked(), 'a')).rejects.toThrow('ENOSPC');
  expect(memoryFs.files.size).toBe(0);
});

test('a removed file can be removed again, but not uploaded', async () => {
  await stageFile(picked(), 'a');
  await removeStaged('a');
  await removeStaged('a');

  await expect(stagedForm('a')).rejects.toThrow('gone');
  expect(memoryFs.files.size).toBe(0);
});

test.each([
  ['\x89PNG\r\n\x1a\n', 'image/png'],
  ['RIFF\n\0\0\0WEBPVP8 ', 'image/webp'],
  ['\0\0\0\x18ftypheic', 'image/heic'],
  ['%PDF-1.7', 'application/pdf'],
  ['\r\n\r\n%PDF-1.7', 'application/pdf'],
  ['\0\0\0\x18ftypmp42', null],
  ['GIF89a', null],
  ['<html>%PDF', null],
  ['', null],
])('a file that begins %j has the type %s', async (start, mime) => {
  await stageFile(
    picked(Uint8Array.from(start, char => char.charCodeAt(0))),
    'a',
  );
  expect(mimeOf(await stagedBytes('a'))).toBe(mime);
});
