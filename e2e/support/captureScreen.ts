import { expect, type Page } from '@playwright/test';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

/** Once `expectedText` shows, saves screenshots/<name>-<width>-<theme>.png for both sizes and themes. */
export async function captureScreen(page: Page, name: string, expectedText?: string) {
  if (expectedText)
    await expect(page.getByText(expectedText).last()).toBeVisible({ timeout: 20_000 });
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      // The app repaints one frame after the media query changes.
      await page.evaluate(
        () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
      );
      await page.screenshot({ path: `screenshots/${name}-${viewport.width}-${colorScheme}.png` });
    }
  }
}
