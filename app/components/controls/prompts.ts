import type { ReactElement } from 'react';
import { create } from 'zustand';
import { accessKey, useSession } from '../../store/session';

interface Prompt {
  id: number;
  element: ReactElement;
  dismiss: () => void;
}

export const usePrompts = create<{ waiting: Prompt[] }>(() => ({
  waiting: [],
}));

let lastId = 0;

/** Shows a dialog above the app, after any that is already open, and gives its yes or no. */
export function ask(
  render: (answer: (yes: boolean) => void) => ReactElement,
): Promise<boolean> {
  return new Promise(resolve => {
    const id = ++lastId;
    const answer = (yes: boolean): void => {
      usePrompts.setState(({ waiting }) => ({
        waiting: waiting.filter(prompt => prompt.id !== id),
      }));
      resolve(yes);
    };
    const prompt = {
      id,
      element: render(answer),
      dismiss: () => answer(false),
    };
    usePrompts.setState(({ waiting }) => ({ waiting: [...waiting, prompt] }));
  });
}

export function dismissPrompts(): void {
  usePrompts.getState().waiting.forEach(prompt => prompt.dismiss());
}

// Open dialogs close when the account or its business changes.
useSession.subscribe((now, before) => {
  if (
    now.session?.token !== before.session?.token ||
    accessKey(now) !== accessKey(before)
  )
    dismissPrompts();
});
