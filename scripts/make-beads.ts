// Draws the sheet of beads as the one bitmap that all beads share.
import { chromium } from '@playwright/test';

import { BEAD_SHEET_SVG, BEAD_SIZE, SHEET_WOODS } from '../src/abacus/art/bead';
import { chromiumLaunchOptions } from './chromium';

/** Enough for the tutorial's beads on a tablet. */
const SCALE = 4;

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions());
  const page = await browser.newPage({
    viewport: { ...BEAD_SIZE, width: SHEET_WOODS.length * BEAD_SIZE.width },
    deviceScaleFactor: SCALE,
  });
  await page.setContent(`<body style="margin: 0">${BEAD_SHEET_SVG}`);
  await page.screenshot({ path: 'assets/images/beads.png', omitBackground: true });
  await browser.close();
}

void main();
