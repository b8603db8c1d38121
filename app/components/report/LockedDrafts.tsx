import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLockedWork } from '../../store/unsentWork';
import { confirm, Notice } from '../controls';

/** Counts a former member's unsent work without showing any of it. */
export default function LockedDrafts(): ReactElement | null {
  const { t } = useTranslation('report');
  const { count, discard } = useLockedWork();
  if (count === 0) return null;

  async function askToDiscard(): Promise<void> {
    const sure = await confirm({
      title: t('locked.confirmTitle'),
      message: t('locked.confirmMessage'),
      confirmLabel: t('sync.discard'),
      danger: true,
    });
    if (sure) discard();
  }

  return (
    <Notice
      tone="warning"
      icon="lock"
      title={t('locked.title', { count })}
      message={t('locked.message')}
      action={{ label: t('locked.discard'), onPress: askToDiscard }}
    />
  );
}
