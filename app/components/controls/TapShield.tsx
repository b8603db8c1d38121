import { useEffect, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { TAP_SLOP, useRecentTap } from './doubleTap';

const DOUBLE_TAP_MS = 400;

/** Takes the second half of a double tap, so that no button, field or map beneath it does. */
export default function TapShield(): ReactElement | null {
  const tap = useRecentTap();

  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(
      () => useRecentTap.setState(null, true),
      DOUBLE_TAP_MS,
    );
    return () => clearTimeout(timer);
  }, [tap]);

  if (!tap) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      style={[styles.shield, { left: tap.x - TAP_SLOP, top: tap.y - TAP_SLOP }]}
    />
  );
}

const styles = StyleSheet.create({
  shield: {
    // A tap's position is given in the window, of which a browser's app is only a column.
    position: Platform.OS === 'web' ? ('fixed' as 'absolute') : 'absolute',
    width: TAP_SLOP * 2,
    height: TAP_SLOP * 2,
    cursor: 'pointer',
    userSelect: 'none',
  },
});
