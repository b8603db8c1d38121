import decode from 'heic-decode';

const BOX_HEADER_BYTES = 8;

/** The library gives each image's size before decoding it, though its types leave that out. */
type SizedImage = Awaited<ReturnType<typeof decode.all>>[number] & {
  width: number;
  height: number;
};

/** The decoder paints the missing part of a cut-off file green, so the box that holds the picture is measured first. */
function isCutShort(file: Buffer): boolean {
  for (let at = 0; at < file.length;) {
    const stated = file.readUInt32BE(at);
    const size = stated === 1 ? Number(file.readBigUInt64BE(at + 8)) : stated;
    if (file.toString('latin1', at + 4, at + 8) === 'mdat')
      return at + size > file.length;
    at += Math.max(size, BOX_HEADER_BYTES);
  }
  return false;
}

/** The file's first image, not yet decoded. */
export async function openHeic(file: Buffer): Promise<SizedImage> {
  if (isCutShort(file)) throw new Error('The file is cut short.');
  const [image] = (await decode.all({ buffer: file })) as [SizedImage];
  return image;
}
