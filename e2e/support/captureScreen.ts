import { expect, type Page } from '@playwright/test';

import { darkTheme, lightTheme } from '@/constants/theme';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

/** Runs in the page. */
function hasScreenBackground(background: string): boolean {
  const probe = document.createElement('div');
  probe.style.color = background;
  return Array.from(document.querySelectorAll('div')).some(
    (element) =>
      element.offsetHeight > innerHeight / 2 &&
      getComputedStyle(element).backgroundColor === probe.style.color,
  );
}

/** Chromium drops the change event if a render reads the media query first, hence the retry. */
async function switchTheme(page: Page, colorScheme: 'light' | 'dark') {
  const { background } = (colorScheme === 'dark' ? darkTheme : lightTheme).colors;
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction(hasScreenBackground, background, { timeout: 1500 });
  }).toPass({ timeout: 30_000 });
}

/** Once `expectedText` shows, saves screenshots/<name>-<width>-<theme>.png for both sizes and themes. */
export async function captureScreen(page: Page, name: string, expectedText?: string) {
  if (expectedText)
    await expect(page.getByText(expectedText).last()).toBeVisible({ timeout: 20_000 });
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await switchTheme(page, colorScheme);
      await page.screenshot({ path: `screenshots/${name}-${viewport.width}-${colorScheme}.png` });
    }
  }
}
