import { createElement } from 'react';
import { ask } from '../controls';
import UpgradeDialog, { type PlanLimit } from './UpgradeDialog';

/** Explains the limit that was met. True means that the business is now on Pro, so the action can be tried again. */
export function promptUpgrade(limit: PlanLimit): Promise<boolean> {
  return ask(onClose => createElement(UpgradeDialog, { limit, onClose }));
}
