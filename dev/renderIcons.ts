import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import playwrightConfig from '../playwright.config';
import { GRADIENTS } from '../src/theme/tokens';

const GRADIENT = `linear-gradient(135deg, ${GRADIENTS.light.header.join(', ')})`;
const WHITE_FILTER = 'brightness(0) invert(1)';
/** Keeps the mark inside the central 66 of 108 dp, which no Android launcher masks. */
const ADAPTIVE_SCALE = 0.46;

const IMAGES = [
  { name: 'icon', size: 1024, markScale: 0.68, background: GRADIENT },
  { name: 'adaptive-background', size: 432, markScale: 0, background: GRADIENT },
  { name: 'adaptive-foreground', size: 432, markScale: ADAPTIVE_SCALE },
  { name: 'adaptive-monochrome', size: 432, markScale: ADAPTIVE_SCALE, filter: WHITE_FILTER },
  { name: 'notification-icon', size: 96, markScale: 1, filter: WHITE_FILTER },
  { name: 'mark', size: 512, markScale: 1 },
];

/** Writes every PNG in assets/ from assets/mark.svg. */
async function renderIcons() {
  const markSvg = await readFile('assets/mark.svg', 'utf8');
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage();

  for (const { name, size, markScale, background = 'none', filter = 'none' } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    // The blur removes Chromium's dithering of gradients, which PNG compresses badly.
    await page.setContent(`
      <style>
        html { background: ${background} }
        body { display: grid; place-items: center; height: 100vh; margin: 0; backdrop-filter: blur(16px) }
        svg { width: ${size * markScale}px; filter: ${filter} }
      </style>
      ${markSvg}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
