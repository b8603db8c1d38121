import type { Session } from './session';

export function useUnsentCount(): number {
  return 0;
}

export function forgetUnsentWork(_session: Session): void {}
