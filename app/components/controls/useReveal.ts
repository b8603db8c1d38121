import { createContext, useCallback, useRef, type RefObject } from 'react';
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';

const ROOM_ABOVE = 96;
const ROOM_BELOW = 16;

/** Brings a field's message into view. It does nothing outside a scrolling screen. */
export const RevealContext = createContext<((message: View) => void) | null>(
  null,
);

type Measurable = Pick<View, 'measureInWindow'>;

function spanOf(view: Measurable): Promise<{ top: number; bottom: number }> {
  return new Promise(resolve =>
    view.measureInWindow((_x, top, _width, height) =>
      resolve({ top, bottom: top + height }),
    ),
  );
}

interface Reveal {
  reveal: (message: View) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** A pinned Save button is far from the field that it complains about. Of messages that appear together, the first is shown. */
export function useReveal(
  scroller: RefObject<ScrollView | null>,
  attempt?: number,
): Reveal {
  const offset = useRef(0);
  const appeared = useRef<View[]>([]);

  const reveal = useCallback(
    (message: View) => {
      if (appeared.current.push(message) > 1) return;
      requestAnimationFrame(async () => {
        const messages = appeared.current.splice(0);
        const viewport = scroller.current?.getNativeScrollRef() as
          Measurable | null | undefined;
        if (!viewport) return;
        const [seen, ...spans] = await Promise.all([
          spanOf(viewport),
          ...messages.map(spanOf),
        ]);
        const first = spans.reduce((a, b) => (b.top < a.top ? b : a));
        const above = Math.min(0, first.top - ROOM_ABOVE - seen.top);
        const below = Math.max(0, first.bottom + ROOM_BELOW - seen.bottom);
        if (above || below)
          scroller.current?.scrollTo({
            y: Math.max(0, offset.current + (above || below)),
          });
      });
    },
    // A new function makes the messages that are already shown ask again.
    // eslint-disable-next-line react-hooks/exhaustive-deps
    [scroller, attempt],
  );

  return {
    reveal,
    onScroll(event) {
      offset.current = event.nativeEvent.contentOffset.y;
    },
  };
}
