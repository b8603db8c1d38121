import { join } from 'node:path';
import type { Page } from '@playwright/test';

const THEME_SETTLE_MS = 700;

/** Writes the page in both themes to the folder that SHOTS names. Without SHOTS, no pictures are wanted. */
export async function shot(page: Page, name: string) {
  if (!process.env.SHOTS) return;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(THEME_SETTLE_MS);
    await page.screenshot({
      path: join(process.env.SHOTS, `${name}-${colorScheme}.png`),
    });
  }
}
