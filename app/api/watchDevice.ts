import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds react-query's online and focus managers from NetInfo and AppState. */
export function watchDevice(): void {
  // Left on, NetInfo probes a Google address. Only our own server's answer matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(state => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
