import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import i18n from '../../locales';
import { confirm } from './confirm';

/**
 * Asks for confirmation before leaving a changed form. Call the returned function
 * after a save: it goes back, or runs `go`, without asking.
 */
export function useLeaveGuard(
  dirty: boolean,
  onLeave?: () => void,
): (go?: () => void) => void {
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
    if (!leaves) return;
    onLeave?.();
    navigation.dispatch(data.action);
  });

  return (go = () => navigation.goBack()) => {
    released.current = true;
    go();
  };
}
