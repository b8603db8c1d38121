import {
  useEffect,
  useEffectEvent,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { heldBlob } from './blobUris.web';
import type { PdfViewProps } from './types';

export default function PdfView({
  source,
  label,
  onError,
}: PdfViewProps): ReactElement {
  const content = 'bytes' in source ? source.bytes : source.uri;
  const [uri, setUri] = useState<string>();
  const fail = useEffectEvent(onError);

  useEffect(() => {
    try {
      const part = typeof content === 'string' ? heldBlob(content) : content;
      // The fixed type keeps a file that only claims to be a PDF from running as a page.
      const pdfUri = URL.createObjectURL(
        new Blob([part], { type: 'application/pdf' }),
      );
      setUri(pdfUri);
      return () => URL.revokeObjectURL(pdfUri);
    } catch {
      fail();
    }
  }, [content]);

  return <iframe title={label} src={uri} style={frame} />;
}

const frame: CSSProperties = { flex: 1, width: '100%', border: 0 };
