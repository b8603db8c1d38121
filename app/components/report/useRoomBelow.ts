import { createContext, useContext, useRef, type RefObject } from 'react';
import { Keyboard, type ScrollView, type View } from 'react-native';

export interface FormFrame {
  scroll: RefObject<ScrollView | null>;
  content: RefObject<View | null>;
}

export const FormFrameContext = createContext<FormFrame | null>(null);

/** For a field whose suggestions appear below it, where the keyboard would cover them. */
export function useRoomBelow(): [
  field: RefObject<View | null>,
  makeRoom: () => void,
] {
  const frame = useContext(FormFrameContext);
  const field = useRef<View>(null);

  function makeRoom(): void {
    if (!frame?.content.current || !Keyboard.isVisible()) return;
    field.current?.measureLayout(frame.content.current, (_x, y) =>
      frame.scroll.current?.scrollTo({ y }),
    );
  }
  return [field, makeRoom];
}
