import type { Alert } from '@pestwatch/contract';
import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { sampleAlert } from '../../alerts/testing/sampleAlert';
import { api } from '../../api/client';
import { openLiveSignals } from '../../api/liveSignals';
import {
  cancelAllNotifications,
  notificationPermission,
  showNotification,
} from '../../device/notifications';
import { reportTap } from '../../device/notificationTaps';
import { openScreen } from '../../store/navigationRef';
import { endSession, updateMe, useSession } from '../../store/session';
import { storage } from '../../store/storage';
import { renderWithApp, signInAs } from '../../testing/render';
import AlertDriver from './AlertDriver';

jest.mock('../../api/liveSignals');
jest.mock('../../device/notifications', () => ({
  ...jest.requireActual('../../device/notifications'),
  notificationPermission: jest.fn(async () => 'granted'),
  showNotification: jest.fn(),
  cancelAllNotifications: jest.fn(),
}));
jest.mock('../../store/navigationRef');

const live = { reconnect: jest.fn(), close: jest.fn() };
let unread: Alert[];

const NEWS = {
  kind: 'news',
  job: null,
  articleId: 'article',
  articleTitle: 'Swarm season',
} as const;

function WhileSignedIn() {
  return useSession(state => state.session) && <AlertDriver />;
}

const settle = (change: () => void = () => {}) =>
  act(async () => {
    change();
    await jest.advanceTimersByTimeAsync(0);
  });

async function launch() {
  const app = renderWithApp(<WhileSignedIn />);
  await settle();
  return app;
}

function arrive(...alerts: Alert[]) {
  unread.unshift(...alerts);
  return settle(jest.mocked(openLiveSignals).mock.lastCall?.[0].onSignal);
}

const shown = () =>
  jest.mocked(showNotification).mock.calls.map(([banner]) => banner);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  storage.clearAll();
  unread = [];
  jest.mocked(openLiveSignals).mockReturnValue(live);
  jest.spyOn(api, 'pinned').mockReturnValue(api);
  jest.spyOn(api, 'put').mockResolvedValue(undefined);
  jest.spyOn(api, 'post').mockResolvedValue(undefined);
  jest.spyOn(api, 'get').mockImplementation(async path => {
    if (path !== '/alerts') throw new Error('Offline');
    return { items: [...unread], nextCursor: null, unreadCount: unread.length };
  });
  signInAs('resident');
});
afterEach(() => void jest.useRealTimers());

test('F14: a live signal raises one banner, and a restart does not repeat it', async () => {
  const app = await launch();
  await arrive(sampleAlert('a'));
  app.unmount();
  await launch();

  expect(shown()).toMatchObject([
    {
      title: expect.stringMatching(/termite near Home$/),
      body: 'High severity, about 1 km away in Red Hill. Reported by Sample Pest Control, job date 14 Mar 2027.',
      data: { alertId: 'a' },
    },
  ]);
  expect(cancelAllNotifications).not.toHaveBeenCalled();
});

test('F15: a withdrawn alert raises no banner, not even when its job is shown again', async () => {
  await launch();
  await arrive(sampleAlert('a', 0, { withdrawn: true, job: null }));
  unread = [];
  await arrive(sampleAlert('a'));

  expect(shown()).toEqual([]);
});

test('a kind that is switched off raises no banner, and the others still do', async () => {
  await launch();
  const { user } = useSession.getState().session!.me;
  const notificationSettings = {
    ...user.notificationSettings,
    infestation: false,
  };
  await settle(() => updateMe({ user: { ...user, notificationSettings } }));
  await arrive(sampleAlert('a'), sampleAlert('b', 0, NEWS));

  expect(shown()).toMatchObject([{ title: 'Swarm season' }]);
});

test('a kind that the app does not know is shown plainly, not as news', async () => {
  await launch();
  await arrive(sampleAlert('a', 0, { kind: 'recall', job: null }));

  expect(shown()).toMatchObject([
    { title: 'New alert', body: 'Update PestWatch to read it.' },
  ]);
});

test('a setting that the stored session lacks is on', async () => {
  const { user } = useSession.getState().session!.me;
  const released = JSON.parse(
    '{"infestation":false,"request":false,"news":false}',
  );
  updateMe({ user: { ...user, notificationSettings: released } });
  await launch();
  const membership = {
    change: 'madeOwner',
    businessName: 'Sunny',
    memberName: null,
  } as const;
  await arrive(sampleAlert('a', 0, { kind: 'membership', membership }));

  expect(shown()).toMatchObject([{ title: 'You now own Sunny' }]);
});

test('without permission nothing is raised, then or after it is given', async () => {
  await launch();
  jest.mocked(notificationPermission).mockResolvedValueOnce('denied');
  await arrive(sampleAlert('a'));
  await arrive();

  expect(shown()).toEqual([]);
});

test('coming to the foreground polls at once and renews the socket', async () => {
  await launch();
  await settle(() => focusManager.setFocused(false));
  unread.push(sampleAlert('a'));
  await settle(() => focusManager.setFocused(true));

  expect(shown()).toHaveLength(1);
  expect(live.reconnect).toHaveBeenCalledTimes(1);
});

test.each([
  [{}, 'AlertDetail', { alertId: 'a' }],
  [{ requestId: 'r' }, 'RequestDetail', { requestId: 'r' }],
  [{ articleId: 'n' }, 'Article', { articleId: 'n' }],
])(
  'a tap on %j that starts the app opens %s and marks the alert read',
  async (ids, screen, params) => {
    reportTap({ alertId: 'a', ...ids });
    await launch();

    expect(jest.mocked(openScreen).mock.calls).toEqual([[screen, params]]);
    expect(api.post).toHaveBeenCalledWith('/alerts/read', { ids: ['a'] });
  },
);

test('signing out closes the socket and clears the banners, and the next account starts its own ledger', async () => {
  await launch();
  await settle(endSession);
  expect(live.close).toHaveBeenCalledTimes(1);
  expect(cancelAllNotifications).toHaveBeenCalledTimes(1);

  unread.push(sampleAlert('from-before'));
  await settle(() => signInAs('owner'));
  await arrive();
  expect(shown()).toEqual([]);
});
