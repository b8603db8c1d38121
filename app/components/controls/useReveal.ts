import { createContext, useCallback, useRef, type RefObject } from 'react';
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';

const ROOM_BELOW = 16;

type Reveal = (view: View, roomAbove: number) => void;

/** Brings a view into sight, from its top if it is too tall. It does nothing outside a scrolling screen. */
export const RevealContext = createContext<Reveal | null>(null);

type Measurable = Pick<View, 'measureInWindow'>;

interface Span {
  top: number;
  bottom: number;
}

function spanOf(view: Measurable, roomAbove = 0): Promise<Span> {
  return new Promise(resolve =>
    view.measureInWindow((_x, top, _width, height) =>
      resolve({ top: top - roomAbove, bottom: top + height }),
    ),
  );
}

interface Revealing {
  reveal: Reveal;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Scrolls errors into view. Of several that appear in one frame, the topmost is shown. */
export function useReveal(
  scroller: RefObject<ScrollView | null>,
  attempt?: number,
): Revealing {
  const offset = useRef(0);
  const asking = useRef<Parameters<Reveal>[]>([]);

  const reveal = useCallback<Reveal>(
    (...request) => {
      if (asking.current.push(request) > 1) return;
      requestAnimationFrame(async () => {
        const requests = asking.current.splice(0);
        const viewport = scroller.current?.getNativeScrollRef() as
          Measurable | null | undefined;
        if (!viewport) return;
        const [seen, ...spans] = await Promise.all([
          spanOf(viewport),
          ...requests.map(([view, roomAbove]) => spanOf(view, roomAbove)),
        ]);
        const first = spans.reduce((a, b) => (b.top < a.top ? b : a));
        const hiddenBelow = Math.max(
          0,
          first.bottom + ROOM_BELOW - seen.bottom,
        );
        const shift = Math.min(hiddenBelow, first.top - seen.top);
        if (shift)
          scroller.current?.scrollTo({
            y: Math.max(0, offset.current + shift),
          });
      });
    },
    // A new function for each attempt reruns the effects of errors that are already shown.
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
