import { useContext, useRef, type RefObject } from 'react';
import { Keyboard, type View } from 'react-native';
import { ScrollToContext } from './useFormScroll';

/** For a field whose suggestions appear below it, where the keyboard would cover them. */
export function useRoomBelow(): [
  field: RefObject<View | null>,
  makeRoom: () => void,
] {
  const scrollTo = useContext(ScrollToContext);
  const field = useRef<View>(null);
  return [field, () => Keyboard.isVisible() && scrollTo(field.current)];
}
