import sharp from 'sharp';

/** A landscape JPEG whose EXIF says that it is a portrait, and where it was taken. */
export const geotaggedPhoto = (): Promise<Buffer> =>
  sharp({ create: { width: 40, height: 20, channels: 3, background: 'teal' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '27/1 28/1 16/1' },
    })
    .jpeg()
    .toBuffer();
