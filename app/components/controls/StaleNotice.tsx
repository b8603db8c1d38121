import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnreachable } from '../../api/errors';
import ErrorNotice from './ErrorNotice';
import Notice from './Notice';

interface Props {
  error: unknown;
  onRetry: () => void;
  offlineMessage?: string;
}

/** Goes above data that is still shown although its refresh failed. Nobody asked for that refresh, so it does not scroll. */
export default function StaleNotice({
  error,
  onRetry,
  offlineMessage,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!isUnreachable(error))
    return <ErrorNotice error={error} onRetry={onRetry} reveal={false} />;
  return (
    <Notice
      tone="warning"
      icon="wifi"
      message={offlineMessage ?? t('failure.showingSaved')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
