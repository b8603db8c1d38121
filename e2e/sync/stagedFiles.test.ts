import * as disk from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, parse } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { expect, onTestFinished, test, vi } from 'vitest';
import { photoFile } from '../support/photos';
import { REPORT, scene } from './scene';

const folders = vi.hoisted(() => ({ documents: '' }));

// The phone's own staging code, on this machine's disk.
vi.mock('@dr.pogodin/react-native-fs', async () => {
  const fs = await import('node:fs');
  return {
    ...fs.promises,
    get DocumentDirectoryPath() {
      return folders.documents;
    },
    mkdir: (path: string) => fs.promises.mkdir(path, { recursive: true }),
    exists: async (path: string) => fs.existsSync(path),
  };
});

// Typed here, because the module's own types would bring React Native's globals into Node's.
const staged = await vi.importActual<{
  stageFile(
    picked: { uri: string; name: string },
    name: string,
  ): Promise<unknown>;
  hasStaged(name: string): Promise<boolean>;
  stagedUri(name: string): Promise<string>;
  removeStaged(name: string): Promise<void>;
}>('../../app/device/stagedFiles');

const stagedNames = async () =>
  (await disk.readdir(join(folders.documents, 'staged'))).map(
    file => parse(file).name,
  );

async function offlineDraftWithPhotos() {
  const root = await disk.mkdtemp(join(tmpdir(), 'pestwatch-phone-'));
  onTestFinished(() => disk.rm(root, { recursive: true }));
  const cache = join(root, 'picker cache');
  await disk.mkdir(cache);
  folders.documents = join(root, 'first install');

  const setting = await scene({
    async put(name, bytes) {
      await disk.writeFile(join(cache, name), bytes);
      const uri = pathToFileURL(join(cache, name)).href;
      await staged.stageFile({ uri, name }, name);
    },
    read: async name =>
      (await staged.hasStaged(name))
        ? disk.readFile(fileURLToPath(await staged.stagedUri(name)))
        : undefined,
    remove: staged.removeStaged,
    names: stagedNames,
  });
  const { phone } = setting;
  phone.queue.sender.setOnline(false);
  const id = phone.draft(REPORT);
  const { buffer } = await photoFile();
  const photoId = await phone.attach(id, 'a.jpg', buffer);
  await phone.attach(id, 'b.jpg', buffer);
  return { ...setting, id, root, cache, photoId, buffer };
}

test('F2: photos still upload after the OS clears the picker’s files', async () => {
  const { phone, id, cache, fileNames } = await offlineDraftWithPhotos();
  await disk.rm(cache, { recursive: true });
  await phone.restart();
  await phone.sync();
  expect(await fileNames(id)).toEqual(['a.jpg', 'b.jpg']);
  await expect.poll(stagedNames).toEqual([]);
});

test('F3: photos still open and upload after the documents folder moves', async () => {
  const { phone, id, root, photoId, buffer, fileNames } =
    await offlineDraftWithPhotos();
  await disk.rename(folders.documents, join(root, 'after the update'));
  folders.documents = join(root, 'after the update');
  expect(await phone.shelf.read(photoId)).toEqual(buffer);

  await phone.restart();
  await phone.sync();
  expect(await fileNames(id)).toEqual(['a.jpg', 'b.jpg']);
});

test('a staged file that has gone is explained, and the other still uploads', async () => {
  const { phone, id, photoId, fileNames } = await offlineDraftWithPhotos();
  await staged.removeStaged(photoId);
  await phone.restart();
  await phone.sync();
  expect(await fileNames(id)).toEqual(['b.jpg']);
  expect(phone.syncStatus(id)).toMatchObject({ message: 'The file is gone.' });
});
