import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

const IMAGE_SIZE = 1024;
// Keeps the square corner of the emblem inside the 66 dp safe zone of a 108 dp adaptive icon.
const ADAPTIVE_EMBLEM_SIZE = 410;

const IMAGES = [
  { name: 'icon', emblemSize: 660, color: '#F7F4EE', background: '#0E6B60' },
  { name: 'icon-dark', emblemSize: 660, color: '#63C9B7', background: 'transparent' },
  { name: 'adaptive-icon', emblemSize: ADAPTIVE_EMBLEM_SIZE, color: '#F7F4EE', background: 'transparent' },
  { name: 'monochrome-icon', emblemSize: ADAPTIVE_EMBLEM_SIZE, color: '#000000', background: 'transparent' },
  { name: 'splash-light', emblemSize: IMAGE_SIZE, color: '#0E6B60', background: 'transparent' },
  { name: 'splash-dark', emblemSize: IMAGE_SIZE, color: '#63C9B7', background: 'transparent' },
];

/** Renders the PNG files in assets/ from assets/emblem.svg, with the Chromium on PATH. */
async function renderAssets(): Promise<void> {
  const emblem = readFileSync('assets/emblem.svg', 'utf8');
  const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { name, emblemSize, color, background } of IMAGES) {
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <div style="display: grid; width: ${emblemSize}px; color: ${color}">${emblem}</div>
      </body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderAssets();
