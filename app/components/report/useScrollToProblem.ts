import type { FieldErrors } from '@pestwatch/contract';
import { createRef, useState, type RefObject } from 'react';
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

export function useScrollToProblem(): {
  anchors: Anchors;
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

  function scrollToProblem(problems: FieldErrors): void {
    const first = SECTIONS.find(([, paths]) =>
      Object.keys(problems).some(path => paths.test(path)),
    );
    if (!first || !anchors.content.current) return;
    anchors[first[0]].current?.measureLayout(anchors.content.current, (_x, y) =>
      anchors.scroll.current?.scrollTo({ y }),
    );
  }

  return { anchors, scrollToProblem };
}
