import { createElement } from 'react';
import { hasCode } from '../../api/errors';
import { ask } from '../controls';
import UpgradeDialog, { type PlanLimit } from './UpgradeDialog';

/** Explains the limit that was met. True means that the business is now on Pro, so the action can be tried again. */
export function promptUpgrade(limit: PlanLimit): Promise<boolean> {
  return ask(onClose => createElement(UpgradeDialog, { limit, onClose }));
}

/** Runs an action that takes a seat, offering Pro if none is left. Null means that the offer was not taken. */
export async function withSeat<Result>(
  action: () => Promise<Result>,
): Promise<Result | null> {
  try {
    return await action();
  } catch (error) {
    if (!hasCode(error, 'plan_limit')) throw error;
    return (await promptUpgrade('seats')) ? action() : null;
  }
}
