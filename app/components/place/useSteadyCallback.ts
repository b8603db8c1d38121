import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function whose identity never changes and which calls the latest `callback`, so that a memoised child does not render again. */
export function useSteadyCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}
