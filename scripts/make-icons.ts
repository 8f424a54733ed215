// Draws the icons and the splash from the app's own bead.
import { chromium } from '@playwright/test';
import { writeFileSync } from 'node:fs';

import { beadShapes } from '../src/abacus/art/bead';
import { chromiumLaunchOptions } from './chromium';

const INDIGO = '#27457B';
const bead = (y: number): string =>
  `<g transform="translate(33 ${y}) scale(.34 .253)">${beadShapes('counted', `bead${y}`)}</g>`;

/** One rod that reads 7. `scale` shrinks it into a launcher's safe zone. */
function icon(ground: string, scale: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${ground}<g transform="translate(50 50) scale(${scale}) translate(-50 -50)"><rect x="48" y="8" width="4" height="84" rx="2" fill="#D6BA84"/><rect x="18" y="37" width="64" height="7" rx="3.5" fill="#FAF3E3"/><circle cx="50" cy="40.5" r="2.2" fill="#C0301E"/>${[18, 44, 63].map(bead).join('')}</g></svg>`;
}

const square = icon(`<rect width="100" height="100" fill="${INDIGO}"/>`, 0.9);
const splash = icon(`<rect width="100" height="100" rx="24" fill="${INDIGO}"/>`, 0.9);
const IMAGES = [
  ['assets/images/icon.png', square, 1024],
  ['assets/images/adaptive-icon.png', icon('', 0.68), 1024],
  ['assets/images/splash.png', splash, 512],
  ['public/icon-192.png', square, 192],
  ['public/icon-512.png', square, 512],
] as const;

async function main(): Promise<void> {
  writeFileSync('public/splash.svg', splash);
  const browser = await chromium.launch(chromiumLaunchOptions());
  for (const [path, svg, size] of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin: 0">${svg}`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void main();
