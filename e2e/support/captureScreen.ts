import { expect, type Page } from '@playwright/test';

import { darkTheme, lightTheme, type Theme } from '@/constants/theme';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

/** The app re-renders some time after the media query changes. */
async function waitForTheme(page: Page, { colors }: Theme) {
  await page.waitForFunction((background) => {
    const probe = document.createElement('div');
    probe.style.color = background;
    return Array.from(document.querySelectorAll('div')).some(
      (element) =>
        getComputedStyle(element).backgroundColor === probe.style.color &&
        element.offsetHeight > innerHeight / 2,
    );
  }, colors.background);
}

/** Once `expectedText` shows, saves screenshots/<name>-<width>-<theme>.png for both sizes and themes. */
export async function captureScreen(page: Page, name: string, expectedText?: string) {
  if (expectedText)
    await expect(page.getByText(expectedText).last()).toBeVisible({ timeout: 20_000 });
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForTheme(page, colorScheme === 'dark' ? darkTheme : lightTheme);
      await page.screenshot({ path: `screenshots/${name}-${viewport.width}-${colorScheme}.png` });
    }
  }
}
