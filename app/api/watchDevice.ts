import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells react-query, and all who listen to it, about the connection and the app coming to the front. */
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
