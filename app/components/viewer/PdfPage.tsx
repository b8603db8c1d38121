import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PdfView from '../../device/PdfView';
import { EmptyState } from '../controls';

type Props = Omit<ComponentProps<typeof PdfView>, 'onError'>;

export default function PdfPage(props: Props): ReactElement {
  const { t } = useTranslation('jobs');
  const [failed, setFailed] = useState(false);
  return failed ? (
    <EmptyState
      icon="file-circle-exclamation"
      title={t('viewer.unreadable')}
      message={t('viewer.unreadableHint')}
    />
  ) : (
    <PdfView {...props} onError={() => setFailed(true)} />
  );
}
