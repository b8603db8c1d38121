import type { ReactElement } from 'react';
import { useServerImage } from '../../api/images';
import { ServerImage } from '../controls';
import { usePictureFrame } from './usePictureFrame';

interface Props {
  url: string;
  label: string;
}

export default function ArticlePicture({ url, label }: Props): ReactElement {
  const frame = usePictureFrame(useServerImage(url).data);
  return (
    <ServerImage url={url} label={label} resizeMode="contain" style={frame} />
  );
}
