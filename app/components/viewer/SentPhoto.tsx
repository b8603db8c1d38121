import type { Attachment } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useServerImage } from '../../api/images';
import { QueryView } from '../controls';
import PhotoPage from './PhotoPage';

interface Props {
  file: Attachment;
  onSwipe: (step: 1 | -1) => void;
}

export default function SentPhoto({ file, onSwipe }: Props): ReactElement {
  const photo = useServerImage(file.url);
  // The thumbnail is already here, and stands in on a weak signal.
  const thumbnail = useServerImage(file.thumbnailUrl ?? file.url);
  return (
    <QueryView query={{ ...photo, data: photo.data ?? thumbnail.data }}>
      {uri => <PhotoPage uri={uri} label={file.name} onSwipe={onSwipe} />}
    </QueryView>
  );
}
