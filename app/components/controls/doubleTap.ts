import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import { TOUCH } from '../../theme';

/** Half the side of the square, around a tap, that a second tap must miss. */
export const TAP_SLOP = TOUCH / 2;

/** Where a control was just tapped. `TapShield` covers the spot, and soon clears it. */
export const useRecentTap = create<{ x: number; y: number } | null>(() => null);

/**
 * Makes a press handler for which a double tap is one tap. The first tap often
 * moves something else under the finger, which must not take the second.
 */
export function oncePerTap(
  onPress: () => void,
): (event?: GestureResponderEvent) => void {
  return event => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A press by keyboard or screen reader has no position.
    if (x && y) {
      const recent = useRecentTap.getState();
      // A busy phone delivers both taps before it has drawn the shield.
      if (
        recent &&
        Math.max(Math.abs(x - recent.x), Math.abs(y - recent.y)) < TAP_SLOP
      )
        return;
      useRecentTap.setState({ x, y }, true);
    }
    onPress();
  };
}
