import type { Attachment } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useDocument } from '../../api/jobs';
import { QueryView } from '../controls';
import PdfPage from './PdfPage';

interface Props {
  file: Attachment;
}

export default function SentDocument({ file }: Props): ReactElement {
  return (
    <QueryView query={useDocument(file.url)}>
      {source => <PdfPage source={source} label={file.name} />}
    </QueryView>
  );
}
