import type { ReactElement } from 'react';
import { useStagedUri } from '../../device/useStagedUri';
import type { StagedAttachment } from '../../sync/syncStatus';
import { LoadingState } from '../controls';
import PdfPage from './PdfPage';
import PhotoPage from './PhotoPage';

interface Props {
  file: StagedAttachment;
  onSwipe: (step: 1 | -1) => void;
}

/** A file that is still only on this phone. */
export default function StagedPage({ file, onSwipe }: Props): ReactElement {
  const uri = useStagedUri(file.storedName);
  if (!uri) return <LoadingState />;
  return file.mime === 'application/pdf' ? (
    <PdfPage source={{ uri }} label={file.name} />
  ) : (
    <PhotoPage uri={uri} label={file.name} onSwipe={onSwipe} />
  );
}
