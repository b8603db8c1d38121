import type { Point } from '@pestwatch/contract';
import { useEffect, useRef, useState } from 'react';
import { currentPosition } from '../../device/position';

export type OnPosition = (point: Point, accuracyM: number) => void;

interface PositionRequest {
  request: () => void;
  busy: boolean;
  /** Why the last request gave nothing. */
  failure: 'denied' | 'unavailable' | null;
}

/** Takes a fresh fix for each request, so that an earlier place is never handed out again. */
export function usePositionRequest(onPosition: OnPosition): PositionRequest {
  const [state, setState] = useState<
    'idle' | 'busy' | 'denied' | 'unavailable'
  >('idle');

  // A fix can take seconds, in which the form may be typed in or closed.
  const listener = useRef<OnPosition>(null);
  useEffect(() => {
    listener.current = onPosition;
    return () => {
      listener.current = null;
    };
  }, [onPosition]);

  async function request(): Promise<void> {
    setState('busy');
    const result = await currentPosition();
    if (result.outcome !== 'found') return setState(result.outcome);
    setState('idle');
    listener.current?.({ lat: result.lat, lng: result.lng }, result.accuracyM);
  }

  return {
    request: () => void request(),
    busy: state === 'busy',
    failure: state === 'idle' || state === 'busy' ? null : state,
  };
}
