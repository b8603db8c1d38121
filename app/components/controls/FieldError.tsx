import { useContext, useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { sentence } from '../../locales';
import Text from './Text';
import { RevealContext } from './useReveal';

const ROOM_FOR_FIELD = 96;

export default function FieldError({
  message,
}: {
  message?: string | null;
}): ReactElement | null {
  const reveal = useContext(RevealContext);
  const view = useRef<View>(null);
  const shown = !!message;

  useEffect(() => {
    if (shown && view.current) reveal?.(view.current, ROOM_FOR_FIELD);
  }, [shown, reveal]);

  if (!message) return null;
  return (
    <View ref={view} collapsable={false}>
      <Text role="alert" variant="caption" tone="danger">
        {sentence(message)}
      </Text>
    </View>
  );
}
