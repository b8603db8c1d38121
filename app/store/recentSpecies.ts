import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { persistedIn } from './storage';

const KEPT = 4;

interface RecentSpecies {
  /** Species ids by user and report type, latest first. */
  chosen: Partial<Record<string, string[]>>;
}

export const useRecentSpecies = create<RecentSpecies>()(
  persist(() => ({ chosen: {} }), {
    name: 'recentSpecies',
    storage: persistedIn<RecentSpecies>(),
  }),
);

export function rememberSpecies(listKey: string, speciesId: string): void {
  useRecentSpecies.setState(({ chosen }) => ({
    chosen: {
      ...chosen,
      [listKey]: [...new Set([speciesId, ...(chosen[listKey] ?? [])])].slice(
        0,
        KEPT,
      ),
    },
  }));
}
