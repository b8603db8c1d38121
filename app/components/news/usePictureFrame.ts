import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { radius } from '../../theme';

const UNTIL_MEASURED = 16 / 9;
/** A taller picture is scaled down inside this shape, so that it fits on one screen. */
const TALLEST = 2 / 3;

/** A style in the picture's own proportions, so that none of it is cropped. */
export function usePictureFrame(uri?: string): {
  aspectRatio: number;
  borderRadius: number;
} {
  const [aspectRatio, setAspectRatio] = useState(UNTIL_MEASURED);
  useEffect(() => {
    if (!uri) return;
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(Math.max(width / height, TALLEST)),
      () => setAspectRatio(UNTIL_MEASURED),
    );
  }, [uri]);
  return { aspectRatio, borderRadius: radius.block };
}
