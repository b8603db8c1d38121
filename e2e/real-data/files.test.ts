import { readFileSync, readdirSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { metadataIn } from '../../server/files/testing/sampleFiles';
import { uploadRig } from '../../server/files/testing/uploadRig';
import { accepted } from '../../server/jobs/testing/sampleJobs';
import { sharedFile } from '../support/shared';

const names = readdirSync(sharedFile('files'));
const read = (name: string) => readFileSync(sharedFile(`files/${name}`));
const isPdf = (name: string) => name.endsWith('.pdf');

/** How unlike two pictures are, from 0 to 255. */
async function difference(one: Buffer, other: Buffer): Promise<number> {
  const shrink = (image: Buffer) =>
    sharp(image).resize(32, 32, { fit: 'fill' }).greyscale().raw().toBuffer();
  const [these, those] = [await shrink(one), await shrink(other)];
  return (
    these.reduce((sum, value, at) => sum + Math.abs(value - those[at]!), 0) /
    these.length
  );
}

test.each(names.filter(isPdf))('%s is stored byte for byte', async name => {
  const { owner, attach } = await uploadRig();
  const { url, mime } = await accepted(attach(read(name), name));
  expect(mime).toBe('application/pdf');
  expect((await owner.get(url)).raw.equals(read(name))).toBe(true);
});

test.each(names.filter(name => !isPdf(name)))(
  '%s comes out upright, without metadata and with a thumbnail',
  async name => {
    const { owner, attach, onDisk } = await uploadRig();
    const { url, thumbnailUrl } = await accepted(attach(read(name), name));
    const picture = (await owner.get(url)).raw;
    const thumbnail = (await owner.get(thumbnailUrl!)).raw;

    const { autoOrient: upright } = await sharp(read(name)).metadata();
    expect(await sharp(picture).metadata()).toMatchObject(upright);
    const { width, height } = await sharp(thumbnail).metadata();
    expect(Math.max(width, height)).toBeLessThanOrEqual(480);
    expect(await difference(picture, thumbnail)).toBeLessThan(10);
    for (const file of [
      picture,
      thumbnail,
      ...onDisk().map(path => readFileSync(path)),
    ])
      expect(await metadataIn(file)).toEqual([]);
  },
);

test('a photo that was stored on its side ends up like the same one stored upright', async () => {
  const { owner, attach } = await uploadRig();
  const { url } = await accepted(attach(read('orientation-6.jpg')));
  expect(
    await difference((await owner.get(url)).raw, read('orientation-1.jpg')),
  ).toBeLessThan(5);
});

test.each(names)('half of %s is refused as damaged', async name => {
  const { attach } = await uploadRig();
  const whole = read(name);
  const { error } = await attach(whole.subarray(0, whole.length / 2), name);
  expect(error?.code).toBe('damaged_file');
});
