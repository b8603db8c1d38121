import {
  CommonActions,
  createNavigationContainerRef,
} from '@react-navigation/native';
import type { StackParams } from '../types/navigation';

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
