import { create } from 'zustand';

export const useToast = create<{ id: number; message: string | null }>(() => ({
  id: 0,
  message: null,
}));

export function toast(message: string): void {
  useToast.setState(({ id }) => ({ id: id + 1, message }));
}
