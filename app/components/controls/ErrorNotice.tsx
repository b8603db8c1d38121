import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../api/errorMessage';
import Notice from './Notice';

interface Props {
  error: unknown;
  onRetry?: () => void;
  reveal?: boolean;
}

export default function ErrorNotice({
  error,
  onRetry,
  reveal,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      reveal={reveal}
      message={errorMessage(error)}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
