import { onlineManager } from '@tanstack/react-query';

/** react-query follows the browser's events by itself, but assumes a connection at the start. */
export function watchDevice(): void {
  onlineManager.setOnline(navigator.onLine);
}
