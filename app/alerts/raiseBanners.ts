import {
  withDefaultSettings,
  type Alert,
  type NotificationSettings,
} from '@pestwatch/contract';
import {
  notificationPermission,
  showNotification,
  showNotificationGroup,
} from '../device/notifications';
import type { LocalNotification } from '../device/types';
import i18n from '../locales';
import { linkTo } from './alertLink';
import { describeAlert, type PestName } from './describeAlert';

/** Android drops an app's notifications beyond a few dozen; the summary counts the rest. */
const GROUP_MAX = 5;

/** Shows alerts that arrived together as one banner or one group. The centre lists them either way. */
export async function raiseBanners(
  alerts: Alert[],
  stored: Partial<NotificationSettings>,
  pestName: PestName,
): Promise<void> {
  const settings = withDefaultSettings(stored);
  // An unknown kind has no setting, and is shown.
  const wanted = alerts.filter(
    alert => !alert.withdrawn && settings[alert.kind] !== false,
  );
  const banners = wanted
    .slice(0, GROUP_MAX)
    .map((alert): LocalNotification => ({
      id: alert.id,
      ...describeAlert(alert, pestName),
      data: linkTo(alert),
    }));
  const [newest] = banners;
  if (!newest || (await notificationPermission()) !== 'granted') return;

  const channelName = i18n.t('alerts:channel');
  if (wanted.length === 1) return showNotification(newest, channelName);
  const summary = {
    id: `group-${newest.id}`,
    title: i18n.t('alerts:group.title', { count: wanted.length }),
    body: banners.map(banner => banner.title).join('\n'),
    data: {},
  };
  return showNotificationGroup(banners, summary, channelName);
}
