import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for a component's life, which calls the latest one given. A memoised child can take it. */
export function useSteadyCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}
