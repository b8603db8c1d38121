import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import i18n from '../../locales';
import { confirm } from './confirm';

/**
 * Asks before leaving the screen would lose what was entered. The function that
 * it gives leaves without asking, for after a save: back, unless told where.
 */
export function useLeaveGuard(dirty: boolean): (go?: () => void) => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    const leaves =
      released.current ||
      (await confirm({
        title: i18n.t('leave.title'),
        message: i18n.t('leave.message'),
        confirmLabel: i18n.t('leave.discard'),
        cancelLabel: i18n.t('leave.stay'),
        danger: true,
      }));
    if (leaves) navigation.dispatch(data.action);
  });

  return (go = () => navigation.goBack()) => {
    released.current = true;
    go();
  };
}
