import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';

export const PDF = Buffer.from(
  '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n',
);

export const pdfOfSize = (bytes: number) => Buffer.concat([PDF], bytes);

const canvas = (width: number, height: number, background: string) =>
  sharp({ create: { width, height, channels: 3, background } });

export const plainImage = (format: 'jpeg' | 'png' | 'webp' = 'jpeg') =>
  canvas(800, 600, 'green').toFormat(format).toBuffer();

/** Stored on its side, as a phone does. Upright it is 600 by 900, white above and black below. */
export async function geotaggedPortrait() {
  const white = await canvas(450, 600, 'white').png().toBuffer();
  return canvas(900, 600, 'black')
    .composite([{ input: white, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { ImageDescription: '12 Private Lane' },
      IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '27/1 28/1 16/1' },
    })
    .jpeg()
    .toBuffer();
}

/** A small file whose header claims any size. */
export async function pngClaiming(width: number, height: number) {
  const png = await plainImage('png');
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

/** The kinds of metadata that a picture carries. */
export async function metadataIn(image: Buffer) {
  const found = await sharp(image).metadata();
  const kinds = [
    'exif',
    'xmp',
    'iptc',
    'icc',
    'orientation',
    'comments',
  ] as const;
  return kinds.filter(kind => found[kind] !== undefined);
}

/** Every stored or half-written file. */
export function filesOnDisk(dataDir: string) {
  return ['files', 'tmp']
    .map(name => join(dataDir, name))
    .filter(existsSync)
    .flatMap(folder =>
      readdirSync(folder, { recursive: true, withFileTypes: true }),
    )
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));
}
