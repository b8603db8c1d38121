import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CAN_OPEN_NOTIFICATION_SETTINGS,
  openNotificationSettings,
} from '../../device/notifications';
import { Notice } from '../controls';
import useNotificationPermission from './useNotificationPermission';

/** Asks for permission, or explains where alerts go without it. */
export default function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation('alerts');
  const { permission, ask } = useNotificationPermission();

  if (permission === 'undecided') {
    return (
      <Notice
        icon="bell"
        title={t('permission.undecidedTitle')}
        message={t('permission.undecided')}
        action={{ label: t('permission.allow'), onPress: ask }}
      />
    );
  }
  if (permission !== 'denied') return null;

  const openSettings = {
    label: t('permission.openSettings'),
    onPress: openNotificationSettings,
  };
  return (
    <Notice
      tone="warning"
      icon="bell-slash"
      title={t('permission.deniedTitle')}
      message={t('permission.denied')}
      action={CAN_OPEN_NOTIFICATION_SETTINGS ? openSettings : undefined}
    />
  );
}
