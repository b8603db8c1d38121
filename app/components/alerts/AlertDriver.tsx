import type { Alert } from '@pestwatch/contract';
import { useEffect, useEffectEvent } from 'react';
import { followLink } from '../../alerts/followLink';
import { raiseBanners } from '../../alerts/raiseBanners';
import { refreshRecordsOf } from '../../api/alerts';
import {
  openPushChannel,
  registerPushToken,
} from '../../alerts/openPushChannel';
import { cancelAllNotifications } from '../../device/notifications';
import { accountKey, useMe, useSession } from '../../store/session';
import usePestName from './usePestName';

/** Listens to the push channel for as long as the session lasts. */
export default function AlertDriver(): null {
  const account = useSession(({ session }) => session && accountKey(session));
  const token = useSession(({ session }) => session?.token);
  const { notificationSettings } = useMe().user;
  const pestName = usePestName();

  const receive = useEffectEvent((alerts: Alert[]) => {
    refreshRecordsOf(alerts);
    return raiseBanners(alerts, notificationSettings, pestName);
  });

  useEffect(() => {
    if (!account || !token) return;
    const channel = openPushChannel(account, token);
    const stopMessages = channel.onMessage(alerts => receive(alerts));
    const stopOpens = channel.onOpen(followLink);
    // Polling does not depend on the token, and the next launch sends it again.
    registerPushToken(channel).catch(() => undefined);

    return () => {
      stopMessages();
      stopOpens();
      // Android also unmounts the app on Back, and then its notifications must stay.
      if (useSession.getState().session?.token !== token) {
        void cancelAllNotifications();
      }
    };
  }, [account, token]);

  return null;
}
