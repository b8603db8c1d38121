import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { persistedIn } from './storage';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

interface Settings {
  theme: ThemeChoice;
  /** Null follows the build's default. */
  serverUrl: string | null;
}

export const useSettings = create<Settings>()(
  persist((): Settings => ({ theme: 'system', serverUrl: null }), {
    name: 'settings',
    version: 1,
    storage: persistedIn(),
  }),
);

export function chooseTheme(theme: ThemeChoice): void {
  useSettings.setState({ theme });
}
