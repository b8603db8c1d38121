import { useEffect, useState } from 'react';

const PAUSE_MS = 200;

/** The text as it was when typing last paused. Clearing it takes effect at once. */
export function useAfterPause(text: string): string {
  const [paused, setPaused] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(text), text ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);
  return text && paused;
}
