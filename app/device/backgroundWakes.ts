import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

/** The shortest that either system allows. */
const INTERVAL_MINUTES = 15;

/**
 * Has the system run `work` now and then while the app is closed. The signal
 * aborts when the wake runs out of time. Call once, outside React.
 */
export function onBackgroundWake(
  work: (signal: AbortSignal) => Promise<void>,
): void {
  let running: AbortController | undefined;

  async function wake(taskId: string): Promise<void> {
    const { signal } = (running = new AbortController());
    try {
      await work(signal);
    } finally {
      if (!signal.aborted) BackgroundFetch.finish(taskId);
    }
  }

  // Android pauses JavaScript's timers in the background, so only this ends a call that hangs.
  function timeOut(taskId: string): void {
    running?.abort();
    BackgroundFetch.finish(taskId);
  }

  function schedule(): void {
    BackgroundFetch.configure(
      {
        minimumFetchInterval: INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      wake,
      timeOut,
      // iOS refuses while Background App Refresh is off. The next launch asks again.
    ).catch(() => undefined);
  }

  if (Platform.OS === 'ios') return schedule();

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? timeOut(taskId) : wake(taskId),
  );
  // On Android `configure` ends a wake that is running, so a headless start must not call it.
  if (AppState.currentState === 'active') return schedule();
  const opening = AppState.addEventListener('change', state => {
    if (state !== 'active') return;
    opening.remove();
    schedule();
  });
}
