import type { CDPSession, Page } from '@playwright/test';

const STANDARD_FONT_SIZE = 16;
const sessions = new WeakMap<Page, CDPSession>();

/** Changes Chromium's own "Font size" setting, and waits for the layouts that follow it. */
export async function setTextScale(page: Page, scale: number) {
  const devtools =
    sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, devtools);
  const standard = STANDARD_FONT_SIZE * scale;
  await devtools.send('Page.setFontSizes', { fontSizes: { standard } });
  await page.waitForFunction(
    size => getComputedStyle(document.documentElement).fontSize === `${size}px`,
    standard,
  );
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/** Words that are broken across lines, and text that runs off the side of the screen. */
export function textFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      !!element &&
      (getComputedStyle(element).overflowX === 'auto' ||
        scrollsSideways(element.parentElement));

    const faults: string[] = [];
    const range = document.createRange();
    const texts = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    while (texts.nextNode()) {
      const { parentElement: box, data } = texts.currentNode as Text;
      if (!box?.checkVisibility()) continue;
      if (
        box.getBoundingClientRect().right > innerWidth + 1 &&
        !scrollsSideways(box)
      )
        faults.push(`off the screen: ${data}`);
      // An email or web address may be longer than any line.
      if (/@|:\/\//.test(data)) continue;
      for (const { 0: word, index } of data.matchAll(/[\p{L}\p{N}]{2,}/gu)) {
        range.setStart(texts.currentNode, index);
        range.setEnd(texts.currentNode, index + word.length);
        const lines = new Set(
          [...range.getClientRects()].map(({ top }) => top),
        );
        if (lines.size > 1) faults.push(`broken: ${word}`);
      }
    }
    return faults;
  });
}
