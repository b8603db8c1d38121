import { reportTap } from './notificationTaps';
import type { LocalNotification, NotificationPermission } from './types';

export { onNotificationOpen } from './notificationTaps';

/** A page cannot open the browser's settings. */
export const CAN_OPEN_NOTIFICATION_SETTINGS: boolean = false;

const shown = new Map<string, Notification>();

export async function notificationPermission(): Promise<NotificationPermission> {
  // Safari on an iPhone has no Notification outside a home-screen app.
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default'
    ? 'undecided'
    : Notification.permission;
}

export async function requestNotificationPermission(): Promise<NotificationPermission> {
  if ('Notification' in window) await Notification.requestPermission();
  return notificationPermission();
}

export async function openNotificationSettings(): Promise<void> {}

export async function showNotification(
  { id, title, body, data }: LocalNotification,
  _channelName: string,
): Promise<void> {
  if ((await notificationPermission()) !== 'granted') return;
  try {
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      void cancelNotification(id);
      reportTap(data);
    };
    shown.set(id, notification);
  } catch {
    // Chrome on Android allows only a service worker to notify; the alert is still in the centre.
  }
}

export function showNotificationGroup(
  _items: LocalNotification[],
  summary: LocalNotification,
  channelName: string,
): Promise<void> {
  return showNotification(summary, channelName);
}

async function cancelNotification(id: string): Promise<void> {
  shown.get(id)?.close();
  shown.delete(id);
}

export async function cancelAllNotifications(): Promise<void> {
  await Promise.all([...shown.keys()].map(cancelNotification));
}
