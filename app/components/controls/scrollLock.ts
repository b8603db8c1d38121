import { createContext, useContext, useEffect } from 'react';
import { Platform, type ViewProps } from 'react-native';

/** Stops and starts the scrolling of the `Screen` around a component. */
export const ScrollLockContext = createContext((_locked: boolean): void => {});

/**
 * Props for a view around a web view that pans, which hold the page still while a finger is on it.
 * react-native-webview does this itself on Android (`nestedScrollEnabled`), but has nothing like it on iOS.
 */
export function useScrollLock(): ViewProps {
  const setLocked = useContext(ScrollLockContext);
  useEffect(() => () => setLocked(false), [setLocked]);
  if (Platform.OS !== 'ios') return {};
  return {
    onTouchStart: () => setLocked(true),
    onTouchEnd: ({ nativeEvent }) => setLocked(nativeEvent.touches.length > 0),
    onTouchCancel: () => setLocked(false),
  };
}
