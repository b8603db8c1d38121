import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

interface ToastState {
  id: number;
  message: string | null;
  /** The app's own host, then one for each open overlay. The last is in front. */
  hosts: string[];
}

export const useToast = create<ToastState>(() => ({
  id: 0,
  message: null,
  hosts: [],
}));

export function toast(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
  useToast.setState(({ id }) => ({ id: id + 1, message }));
}
