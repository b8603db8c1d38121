import {
  CommonActions,
  createNavigationContainerRef,
} from '@react-navigation/native';
import type { StackParams } from '../types/navigation';
import { useSession } from './session';

export const navigationRef = createNavigationContainerRef<StackParams>();

let waiting: CommonActions.Action | null = null;

/** Opens a screen from outside React. A notification can be tapped before the navigator exists, so it waits for that. */
export function openScreen<Name extends keyof StackParams>(
  name: Name,
  params?: StackParams[Name],
): void {
  waiting = CommonActions.navigate(name, params);
  openWaitingScreen();
}

export function openWaitingScreen(): void {
  if (!waiting || !navigationRef.isReady()) return;
  const action = waiting;
  waiting = null;
  navigationRef.dispatch(action);
}

// A change of business mounts a new navigator, which in a browser would reopen the screen that the address names.
useSession.subscribe(({ session }, before) => {
  const lost = before.session?.me.business?.id;
  if (lost && session && session.me.business?.id !== lost)
    waiting = CommonActions.reset({ routes: [{ name: 'Tabs' }] });
});
