import { createMMKV } from 'react-native-mmkv';
import { createJSONStorage, type PersistStorage } from 'zustand/middleware';

export const storage = createMMKV({ id: 'pestwatch' });

/** MMKV in the shape that zustand and react-query persist to. */
export const textStorage = {
  getItem: (key: string): string | null => storage.getString(key) ?? null,
  setItem: (key: string, value: string): void => storage.set(key, value),
  removeItem: (key: string): void => void storage.remove(key),
};

export function persistedIn<State>(): PersistStorage<State> | undefined {
  return createJSONStorage<State>(() => textStorage);
}
