import type { Alert } from '@pestwatch/contract';
import type { DeliveryLedger } from './deliveryLedger';
import { createLocalPushChannel, POLL_INTERVAL_MS } from './localPushChannel';
import type { UnreadQuery } from './pollAlerts';
import { sampleAlert } from './testing/sampleAlert';

const PAGE = 3;

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

/** A device whose ledger outlives its launches, and the alerts that have been committed for it. */
function device(...committed: Alert[]) {
  let ledger: DeliveryLedger | undefined;
  let wake = () => {};
  const delivered: string[][] = [];
  const handler = jest.fn(
    async (alerts: Alert[]) =>
      void delivered.push(alerts.map(alert => alert.id)),
  );

  const fetchUnread = jest.fn(
    async ({ since = '', cursor = '0', limit = PAGE }: UnreadQuery) => {
      const all = committed
        .filter(alert => alert.createdAt >= since)
        .sort((a, b) => b.createdAt.localeCompare(a.createdAt));
      const end = Number(cursor) + limit;
      return {
        items: all.slice(Number(cursor), end),
        nextCursor: end < all.length ? String(end) : null,
        unreadCount: committed.length,
      };
    },
  );

  async function launch() {
    const quit = createLocalPushChannel({
      deviceToken: () => 'device',
      fetchUnread,
      readLedger: () => ledger,
      writeLedger: next => void (ledger = next),
      wakers: [
        callback => {
          wake = callback;
          return () => {};
        },
      ],
      onOpen: () => () => {},
    }).onMessage(handler);
    await jest.advanceTimersByTimeAsync(0);
    return quit;
  }

  async function signal(...alerts: Alert[]) {
    committed.push(...alerts);
    wake();
    await jest.advanceTimersByTimeAsync(0);
  }

  return {
    committed,
    delivered,
    handler,
    fetchUnread,
    launch,
    signal,
    ledger: () => ledger,
  };
}

const nextPoll = () => jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

test('without any signal, an alert arrives with the 30 s poll', async () => {
  const phone = device();
  await phone.launch();
  phone.committed.push(sampleAlert('a'));

  await jest.advanceTimersByTimeAsync(29_999);
  expect(phone.delivered).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(phone.delivered).toEqual([['a']]);
});

test('F14: polling twice, restarting and an edit of the job deliver each alert once', async () => {
  const phone = device();
  const quit = await phone.launch();
  await phone.signal(sampleAlert('home'), sampleAlert('shed'));
  await nextPoll();
  await nextPoll();
  quit();
  await phone.launch();
  (phone.committed[0] as Alert<'infestation'>).job!.severity = 'low';
  await nextPoll();

  expect(phone.delivered).toEqual([['home', 'shed']]);
});

test('a first sign-in replays nothing, however many pages there are', async () => {
  const old = [-900, -5, -4, -3, -2, -1, 0].map(minute =>
    sampleAlert(`old${minute}`, minute),
  );
  const phone = device(...old);
  await phone.launch();
  await nextPoll();
  await phone.signal(sampleAlert('new', 1));

  expect(phone.delivered).toEqual([['new']]);
});

test('an alert that commits after a newer one is still delivered', async () => {
  const phone = device();
  await phone.launch();
  await phone.signal(sampleAlert('newer', 10));
  await phone.signal(sampleAlert('older', 9));

  expect(phone.delivered).toEqual([['newer'], ['older']]);
});

test('what came while the app was closed arrives together, and the ledger stays small', async () => {
  const phone = device();
  (await phone.launch())();
  const days = [6, 5, 4, 3, 2, 1, 0];
  phone.committed.push(
    ...days.map(day => sampleAlert(`day${day}`, day * 1440)),
  );
  await phone.launch();
  await nextPoll();

  expect(phone.delivered).toEqual([days.map(day => `day${day}`)]);
  expect(Object.keys(phone.ledger() ?? {})).toEqual(['day6']);
});

test('a failed fetch or a failed banner loses nothing', async () => {
  const phone = device();
  await phone.launch();
  phone.fetchUnread.mockRejectedValueOnce(new Error('Offline'));
  phone.handler.mockRejectedValueOnce(new Error('No banner'));
  await phone.signal(sampleAlert('a'));
  await nextPoll();
  expect(phone.delivered).toEqual([]);

  await nextPoll();
  expect(phone.delivered).toEqual([['a']]);
});

test('signals during a poll earn one more poll, not one each', async () => {
  const phone = device();
  await phone.launch();
  phone.fetchUnread.mockClear();
  await Promise.all([
    phone.signal(),
    phone.signal(),
    phone.signal(sampleAlert('a')),
  ]);

  expect(phone.fetchUnread).toHaveBeenCalledTimes(2);
  expect(phone.delivered).toEqual([['a']]);
});

test('an answer that comes after sign-out is kept for the next sign-in', async () => {
  const phone = device();
  const quit = await phone.launch();
  const answered = phone.signal(sampleAlert('a'));
  quit();
  await answered;
  await nextPoll();
  expect(phone.delivered).toEqual([]);

  await phone.launch();
  expect(phone.delivered).toEqual([['a']]);
});
