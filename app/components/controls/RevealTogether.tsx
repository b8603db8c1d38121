import {
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { space } from '../../theme';
import { RevealContext } from './useReveal';

interface Props {
  /** A key for the suggestions now shown, or false for none. Each new key scrolls them into view. */
  offer: string | false;
  gap: number;
  children: ReactNode;
}

/** Scrolls a field and its suggestions into view together, when they change or the field has an error. */
export default function RevealTogether({
  offer,
  gap,
  children,
}: Props): ReactElement {
  const reveal = useContext(RevealContext);
  const view = useRef<View>(null);
  const revealAll = useCallback((): void => {
    if (view.current) reveal?.(view.current, space.inner);
  }, [reveal]);

  // Not a dependency: `reveal` changes on Save, when only a field with an error should scroll.
  const onOffer = useEffectEvent(revealAll);
  useEffect(() => {
    if (offer) onOffer();
  }, [offer]);

  return (
    <View ref={view} collapsable={false} style={{ gap }}>
      <RevealContext value={revealAll}>{children}</RevealContext>
    </View>
  );
}
