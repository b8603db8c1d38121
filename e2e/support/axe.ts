import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** The map's sandboxed frame is left out: axe cannot enter it. */
export async function seriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ iframes: false })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}
