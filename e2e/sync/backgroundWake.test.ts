// The app's real wake, stores and client against a listening server, with no React.
// Stand-ins replace only the phone: its scheduler, storage, files and notifications.
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import {
  applyJobInput,
  EMPTY_JOB,
  type Job,
  type Me,
} from '@pestwatch/contract';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { apiOf, completeJob, fileForm, type Account } from '../support/api';
import { startServer, type RunningServer } from '../support/server';
import { pdfOf } from './phone';

const phone = vi.hoisted(() => ({
  stores: new Map<string, Map<string, string>>(),
  files: new Map<string, FormData>(),
  notified: [] as string[],
  platform: { OS: 'android' },
  scheduler: {
    configure: vi.fn(),
    registerHeadlessTask: vi.fn(),
    finish: vi.fn(),
  },
}));

vi.mock('react-native-background-fetch', () => ({ default: phone.scheduler }));
vi.mock('react-native', () => ({
  Platform: phone.platform,
  AppState: { currentState: 'background', addEventListener: () => {} },
}));
vi.mock('react-native-mmkv', () => ({
  createMMKV({ id }: { id: string }) {
    const values = phone.stores.get(id) ?? new Map<string, string>();
    phone.stores.set(id, values);
    return {
      getString: (key: string) => values.get(key),
      set: (key: string, value: string) => values.set(key, value),
      remove: (key: string) => values.delete(key),
      getAllKeys: () => [...values.keys()],
    };
  },
}));
vi.mock('../../app/device/uuid', () => ({
  newUuid: () => crypto.randomUUID(),
}));
vi.mock('../../app/device/stagedFiles', () => ({
  hasStaged: async (name: string) => phone.files.has(name),
  stagedForm: async (name: string) => phone.files.get(name),
  removeStaged: async (name: string) => void phone.files.delete(name),
}));
vi.mock('../../app/device/notifications', () => ({
  notificationPermission: async () => 'granted',
  showNotification: async ({ title }: { title: string }) =>
    void phone.notified.push(title),
}));
vi.mock('../../app/device/shareFile', () => ({
  forgetSharedFile: async () => {},
}));
vi.stubGlobal('__DEV__', false);

// By a computed path, because React Native's global types clash with Node's.
const appModule = (path: string) =>
  import(/* @vite-ignore */ `../../app/${path}.ts`);

let server: RunningServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());
beforeEach(() => {
  phone.stores.clear();
  phone.notified.length = 0;
});

/** Starts JavaScript afresh, as after the system ended the app, and gives the library's two callbacks. */
async function launch(os: 'android' | 'ios') {
  vi.resetModules();
  vi.clearAllMocks();
  phone.platform.OS = os;
  phone.scheduler.configure.mockResolvedValue(2);
  const { onBackgroundWake } = await appModule('device/backgroundWakes');
  const { syncInBackground } = await appModule('syncInBackground');
  onBackgroundWake(syncInBackground);

  if (os === 'ios') {
    const [, wake, timeOut] = phone.scheduler.configure.mock.calls[0]!;
    return { wake: () => wake('task'), timeOut: () => timeOut('task') };
  }
  expect(
    phone.scheduler.configure,
    'would end this wake',
  ).not.toHaveBeenCalled();
  const [task] = phone.scheduler.registerHeadlessTask.mock.calls[0]!;
  return {
    wake: () => task({ taskId: 'task', timeout: false }),
    timeOut: () => task({ taskId: 'task', timeout: true }),
  };
}

async function signIn({ token, call }: Account) {
  const { startSession } = await appModule('store/session');
  startSession({
    serverUrl: server.url,
    token,
    me: await call<Me>('GET', '/me'),
  });
}

async function cacheEmptyJobList() {
  const { queryClient } = await appModule('api/queryClient');
  const { jobKeys } = await appModule('api/jobCache');
  await queryClient.prefetchInfiniteQuery({
    queryKey: jobKeys.list({}, 'home'),
    queryFn: () => ({ items: [], nextCursor: null }),
    meta: { persist: true },
  });
}

/** Leaves a draft with its files in the phone's queue. */
async function queueDraft(...names: string[]) {
  const queue = (await appModule('store/jobQueue')).sessionQueue();
  const jobId = randomUUID();
  queue.openNew(jobId, {});
  queue.edit(jobId, applyJobInput(EMPTY_JOB, completeJob()));
  for (const name of names) {
    const id = randomUUID();
    const bytes = pdfOf(name);
    phone.files.set(id, fileForm(bytes, name));
    queue.attach(jobId, {
      id,
      name,
      storedName: id,
      mime: 'application/pdf',
      sizeBytes: bytes.length,
    });
  }
  queue.close(jobId);
  return jobId;
}

const api = apiOf({
  get url() {
    return server.url;
  },
  cli: (...args) => server.cli(...args),
});

const filesOf = async (account: Account, jobId: string) =>
  (await account.call<Job>('GET', `/jobs/${jobId}`)).attachments.map(
    file => file.name,
  );

test.each(['android', 'ios'] as const)(
  'on %s a wake raises each new alert once, and sends a draft with its file',
  async os => {
    const inspector = await api.inspector(await api.owner());
    await api.property(inspector);
    const first = await launch(os);
    await signIn(inspector);
    await cacheEmptyJobList();
    await first.wake();
    const jobId = await queueDraft('plan.pdf');
    await api.publish(await api.owner());

    await (await launch(os)).wake();
    expect(phone.scheduler.finish.mock.calls).toEqual([['task']]);
    expect(phone.notified).toEqual([expect.stringMatching(/termite/i)]);
    expect(await filesOf(inspector, jobId)).toEqual(['plan.pdf']);
    expect(phone.files.size).toBe(0);
    expect(
      phone.stores.get('pestwatch')!.get('queries'),
      'kept for an offline start',
    ).toContain(jobId);

    await (await launch(os)).wake();
    expect(phone.notified).toHaveLength(1);
  },
);

test.each(['android', 'ios'] as const)(
  'on %s a wake that runs out of time ends its calls, and the next one loses nothing',
  async os => {
    const inspector = await api.inspector(await api.owner());
    await api.property(inspector);
    const first = await launch(os);
    await signIn(inspector);
    await first.wake();
    const jobId = await queueDraft('one.pdf', 'two.pdf');
    await api.publish(await api.owner());

    // A stopped server takes connections and answers nothing, like a link with no signal.
    const { wake, timeOut } = await launch(os);
    process.kill(server.pid, 'SIGSTOP');
    try {
      // Android pauses timers too, so the client's own time-out cannot help.
      vi.useFakeTimers({ toFake: ['setTimeout', 'setInterval'] });
      const waking = wake();
      await pause(200);
      expect(phone.scheduler.finish).not.toHaveBeenCalled();
      await timeOut();
      await waking;
    } finally {
      vi.useRealTimers();
      process.kill(server.pid, 'SIGCONT');
    }
    expect(phone.scheduler.finish.mock.calls).toEqual([['task']]);
    expect(phone.notified).toEqual([]);
    expect(phone.files.size).toBe(2);

    await (await launch(os)).wake();
    expect(phone.notified).toHaveLength(1);
    expect(await filesOf(inspector, jobId)).toEqual(['one.pdf', 'two.pdf']);
  },
);

test('a wake with nobody signed in just finishes', async () => {
  await (await launch('android')).wake();
  expect(phone.scheduler.finish.mock.calls).toEqual([['task']]);
});
