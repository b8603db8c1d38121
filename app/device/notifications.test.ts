import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  listenForNotificationTaps,
  notificationPermission,
  onNotificationOpen,
  requestNotificationPermission,
  showNotification,
  showNotificationGroup,
} from './notifications';

const native = jest.mocked(notifee);
const alert = (id: string) => ({
  id,
  title: 'Termites',
  body: 'Near Home',
  data: { alertId: id },
});
const press = (id: string) => ({
  type: EventType.PRESS,
  detail: { notification: alert(id) },
});
const displayed = () =>
  native.displayNotification.mock.calls.map(([notification]) => notification);

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
});

test("Android's permission is undecided until it has been asked for", async () => {
  const denied = { authorizationStatus: 0 };
  (native.getNotificationSettings as jest.Mock).mockResolvedValue(denied);
  (native.requestPermission as jest.Mock).mockResolvedValue(denied);

  expect(await notificationPermission()).toBe('undecided');
  expect(await requestNotificationPermission()).toBe('denied');
  expect(await notificationPermission()).toBe('denied');
});

test("a company's name is not read as markup on Android", async () => {
  await showNotification(
    { ...alert('1'), body: '<b>Ants & Co\nToday' },
    'Alerts',
  );
  expect(displayed()[0]?.body).toBe('&lt;b>Ants &amp; Co<br>Today');
});

test('several alerts go under one summary on Android, and need none on iOS', async () => {
  await showNotificationGroup([alert('1'), alert('2')], alert('all'), 'Alerts');
  expect(
    displayed().map(({ id, android }) => [
      id,
      android?.groupId,
      android?.groupSummary,
    ]),
  ).toEqual([
    ['all', 'all', true],
    ['1', 'all', undefined],
    ['2', 'all', undefined],
  ]);

  jest.clearAllMocks();
  Platform.OS = 'ios';
  await showNotificationGroup([alert('1'), alert('2')], alert('all'), 'Alerts');
  expect(displayed().map(({ id }) => id)).toEqual(['1', '2']);
});

test.each(['before', 'after'])(
  'the tap that starts the app opens once, when its event comes %s the initial notification',
  async order => {
    native.getInitialNotification.mockResolvedValueOnce({
      notification: alert('1'),
      pressAction: { id: 'default' },
    });
    const opened = jest.fn();
    const listening = listenForNotificationTaps();
    const background = native.onBackgroundEvent.mock.lastCall?.[0];

    if (order === 'before') void background?.(press('1'));
    const stop = onNotificationOpen(opened);
    await listening;
    if (order === 'after') await background?.(press('1'));
    stop();

    expect(opened.mock.calls).toEqual([[{ alertId: '1' }]]);
  },
);

test('a tap in the foreground opens its alert, and a dismissal does not', async () => {
  await listenForNotificationTaps();
  const foreground = native.onForegroundEvent.mock.lastCall?.[0];
  const opened = jest.fn();
  const stop = onNotificationOpen(opened);

  foreground?.({ ...press('1'), type: EventType.DISMISSED });
  foreground?.(press('2'));
  stop();

  expect(opened.mock.calls).toEqual([[{ alertId: '2' }]]);
});
