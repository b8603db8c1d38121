import { LIVE_SESSION_ENDED } from '@pestwatch/contract';
import { openLiveSignals } from './liveSignals';

let sockets: FakeSocket[] = [];

class FakeSocket {
  onopen?: () => void;
  onmessage?: () => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

const latest = () => sockets[sockets.length - 1]!;

function open() {
  const handlers = { onSignal: jest.fn(), onSessionEnded: jest.fn() };
  const url = 'https://pestwatch.example/api/v1/alerts/live';
  return {
    ...handlers,
    ...openLiveSignals({ url, token: 'secret', ...handlers }),
  };
}

beforeEach(() => {
  sockets = [];
  jest.useFakeTimers();
  Object.assign(globalThis, { WebSocket: FakeSocket });
});
afterEach(() => void jest.useRealTimers());

test('the token goes in the first message, never in the address', () => {
  const live = open();
  latest().onopen?.();
  latest().onmessage?.();

  expect(latest().url).toBe('wss://pestwatch.example/api/v1/alerts/live');
  expect(latest().send.mock.calls).toEqual([['{"token":"secret"}']]);
  expect(live.onSignal).toHaveBeenCalledTimes(1);
});

test('a lost socket is opened again, more slowly each time, until one works', () => {
  open();
  const waitAfterLoss = () => {
    const lostAt = Date.now();
    latest().onclose?.({ code: 1006 });
    jest.runOnlyPendingTimers();
    return Date.now() - lostAt;
  };

  const waits = Array.from({ length: 8 }, waitAfterLoss);
  expect(sockets).toHaveLength(9);
  expect(waits[0]).toBeLessThanOrEqual(1000);
  expect(waits[7]).toBeGreaterThanOrEqual(15_000);
  expect(waits[7]).toBeLessThanOrEqual(30_000);

  latest().onmessage?.();
  expect(waitAfterLoss()).toBeLessThanOrEqual(1000);
});

test('once the session has ended, nothing reconnects', () => {
  const live = open();
  latest().onclose?.({ code: LIVE_SESSION_ENDED });
  live.reconnect();
  jest.runAllTimers();

  expect(live.onSessionEnded).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test('closing also cancels a retry that is waiting', () => {
  const live = open();
  latest().onclose?.({ code: 1006 });
  live.close();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
