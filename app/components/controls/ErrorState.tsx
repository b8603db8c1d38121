import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../api/errorMessage';
import { isUnreachable } from '../../api/errors';
import { useTheme } from '../../theme';
import EmptyState from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => void;
}

export default function ErrorState({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const offline = isUnreachable(error);
  return (
    <EmptyState
      icon={offline ? 'wifi' : 'triangle-exclamation'}
      color={offline ? colors.warning : colors.danger}
      title={t(offline ? 'failure.offlineTitle' : 'failure.title')}
      message={errorMessage(error)}
      action={{ label: t('retry'), icon: 'rotate-right', onPress: onRetry }}
    />
  );
}
