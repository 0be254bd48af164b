import { chromium } from '@playwright/test';

import { logo } from '../src/constants/logo';
import { lightTheme } from '../src/constants/theme';
import { findChromium } from '../e2e/support/findChromium';

const ICON_SIZE = 1024;
const { colors } = lightTheme;

const background = `
  <linearGradient id="fill" x2="1" y2="1">
    <stop stop-color="${colors.chartBar}"/><stop offset="1" stop-color="${colors.court}"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#fill)"/>
  <path d="M0 86 H100 M14 0 V100 M86 0 V100 M0 14 H100" stroke="${colors.courtOverlayLight}" stroke-width="1.2"/>`;

function drawMark(scale: number) {
  const feathers = logo.featherTransforms.map(
    (transform) => `<path d="${logo.featherPath}" transform="${transform}"/>`,
  );
  return `
    <g fill="${colors.white}" transform="translate(50 50) scale(${scale}) translate(-58 -45) ${logo.transform}">
      ${feathers.join('')}
      <path d="${logo.bandPath}" fill="${colors.ownCourtBorder}"/><path d="${logo.corkPath}"/>
    </g>`;
}

const ICONS = {
  'assets/icon.png': background + drawMark(0.7),
  // Android masks everything outside the central 61% of an adaptive icon.
  'assets/adaptive-icon.png': drawMark(0.54),
  'assets/splash-icon.png': drawMark(0.9),
};

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const [path, content] of Object.entries(ICONS)) {
    await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100">${content}</svg>`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
