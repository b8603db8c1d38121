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
  /** Names what is on offer now, or false for nothing. Only a change of it costs a measurement. */
  offer: string | false;
  gap: number;
  children: ReactNode;
}

/** A field with what it offers beneath it. Both come into view with each new offer, and with the field's message. */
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

  // A press of Save renews `reveal`, and then only fields with a message may ask.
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
