import { useSession } from '../store/session';

const REPLACED = 'pestwatch.replaced';

const isMember = ({ session } = useSession.getState()): boolean =>
  Boolean(session?.me.business);

/** Whether this page was loaded because another tab took over. */
export function wasReplaced(): boolean {
  const replaced = sessionStorage.getItem(REPLACED) !== null;
  sessionStorage.removeItem(REPLACED);
  return replaced;
}

/**
 * Two tabs would run two queues on one storage, and each would write over the
 * other's drafts. So for a member of a business, only the latest tab stays.
 */
export function keepToOneTab(): void {
  const tabs = new BroadcastChannel('pestwatch.tabs');
  tabs.onmessage = () => {
    if (!isMember()) return;
    sessionStorage.setItem(REPLACED, '1');
    // A reload also ends the calls in flight, whose answers would be stored.
    location.reload();
  };
  if (isMember()) tabs.postMessage(null);
  useSession.subscribe((now, before) => {
    if (isMember(now) && !isMember(before)) tabs.postMessage(null);
  });
}
