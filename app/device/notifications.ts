import notifee, {
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { askedBefore } from './askedBefore';
import { reportTap } from './notificationTaps';
import type {
  LocalNotification,
  NotificationData,
  NotificationPermission,
} from './types';

export { onNotificationOpen } from './notificationTaps';

export const CAN_OPEN_NOTIFICATION_SETTINGS: boolean = true;

const CHANNEL_ID = 'alerts';

function permissionOf(status: AuthorizationStatus): NotificationPermission {
  if (status === AuthorizationStatus.NOT_DETERMINED) return 'undecided';
  if (status !== AuthorizationStatus.DENIED) return 'granted';
  // Android reports "denied" before it has ever asked.
  return Platform.OS === 'android' && !askedBefore.contains('notifications')
    ? 'undecided'
    : 'denied';
}

export async function notificationPermission(): Promise<NotificationPermission> {
  return permissionOf(
    (await notifee.getNotificationSettings()).authorizationStatus,
  );
}

export async function requestNotificationPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.requestPermission();
  askedBefore.set('notifications', true);
  return permissionOf(authorizationStatus);
}

export function openNotificationSettings(): Promise<void> {
  // notifee's own call does nothing on iOS.
  return Platform.OS === 'android'
    ? notifee.openNotificationSettings()
    : Linking.openSettings();
}

async function createChannel(name: string): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

async function display(
  notification: LocalNotification,
  grouping: NotificationAndroid = {},
): Promise<void> {
  const { id, title, body, data } = notification;
  await notifee.displayNotification({
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    data,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
      ...(body !== '' && {
        style: { type: AndroidStyle.BIGTEXT, text: asPlainText(body) },
      }),
      ...grouping,
    },
    ios: { sound: 'default', threadId: CHANNEL_ID },
  });
}

/** Android reads a notification's text as HTML, and it holds names that people typed. */
function asPlainText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}

export async function showNotification(
  notification: LocalNotification,
  channelName: string,
): Promise<void> {
  await createChannel(channelName);
  await display(notification);
}

export async function showNotificationGroup(
  items: LocalNotification[],
  summary: LocalNotification,
  channelName: string,
): Promise<void> {
  const grouping = {
    groupId: summary.id,
    groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
  };
  await createChannel(channelName);
  // iOS stacks a thread by itself.
  if (Platform.OS === 'android')
    await display(summary, { ...grouping, groupSummary: true });
  for (const item of items) await display(item, grouping);
}

export function cancelAllNotifications(): Promise<void> {
  return notifee.cancelAllNotifications();
}

/** Call once, outside React: Android delivers background taps with no screen mounted. */
export async function listenForNotificationTaps(): Promise<void> {
  // The tap that starts the app can come both as an event and as the initial notification.
  const seenAsEvent = new Set<string | undefined>();
  let echoExpected: string | undefined;

  const report = (notification: Notification): void =>
    reportTap((notification.data ?? {}) as NotificationData);

  async function receive({
    type,
    detail: { notification },
  }: Event): Promise<void> {
    if (type !== EventType.PRESS || !notification) return;
    const isEcho = notification.id === echoExpected;
    echoExpected = undefined;
    seenAsEvent.add(notification.id);
    if (!isEcho) report(notification);
  }

  notifee.onForegroundEvent(receive);
  notifee.onBackgroundEvent(receive);

  const initial = await notifee.getInitialNotification();
  if (initial && !seenAsEvent.has(initial.notification.id)) {
    echoExpected = initial.notification.id;
    report(initial.notification);
  }
}
