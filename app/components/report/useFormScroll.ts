import type { FieldErrors } from '@pestwatch/contract';
import {
  createContext,
  createRef,
  useCallback,
  useState,
  type RefObject,
} from 'react';
import type { ScrollView, View } from 'react-native';

/** The form's sections from the top, each with the paths of its fields. */
const SECTIONS = [
  ['pest', /^(type|species|severity)$/],
  ['details', /^details\./],
  ['job', /^(jobDate|address|lat|lng)$/],
  ['notes', /^notes$/],
] as const;

type Anchor = 'content' | (typeof SECTIONS)[number][0];

interface Anchors extends Record<Anchor, RefObject<View | null>> {
  scroll: RefObject<ScrollView | null>;
}

type ScrollTo = (view: View | null) => void;

export const ScrollToContext = createContext<ScrollTo>(() => undefined);

export function useFormScroll(): {
  anchors: Anchors;
  scrollTo: ScrollTo;
  scrollToProblem(problems: FieldErrors): void;
} {
  const [anchors] = useState<Anchors>(() => ({
    scroll: createRef(),
    content: createRef(),
    pest: createRef(),
    details: createRef(),
    job: createRef(),
    notes: createRef(),
  }));

  const scrollTo = useCallback<ScrollTo>(
    view => {
      const { content, scroll } = anchors;
      if (content.current)
        view?.measureLayout(content.current, (_x, y) =>
          scroll.current?.scrollTo({ y }),
        );
    },
    [anchors],
  );

  function scrollToProblem(problems: FieldErrors): void {
    const first = SECTIONS.find(([, paths]) =>
      Object.keys(problems).some(path => paths.test(path)),
    );
    if (first) scrollTo(anchors[first[0]].current);
  }

  return { anchors, scrollTo, scrollToProblem };
}
