// Draws the icons and the splash from the app's own art.
import { chromium } from '@playwright/test';
import { writeFileSync } from 'node:fs';

import { animalHead } from '../src/ui/art/animals';
import { bead } from '../src/ui/art/motifs';
import {
  at,
  dot,
  each,
  line,
  mirrored,
  outlined,
  oval,
  PAINT,
  slab,
  svgOf,
  type Box,
} from '../src/ui/art/svg';
import { chromiumLaunchOptions } from './chromium';

const { bamboo, cream, gold, indigo } = PAINT;
const BOX: Box = [-50, -50, 100, 100];

/** The cat looks over three rods, under the moon. `scale` shrinks it into a launcher's safe zone. */
function icon(ground: string, scale: number): string {
  const rods = each(
    [-21, 0, 21],
    (x) => line(`M${x} 17V36`, 2, bamboo) + bead(x, x ? 30.5 : 22.5, 20, x ? 'boxwood' : 'kaki'),
  );
  const parts = [
    dot(0, -7, 39, gold),
    at(-34, -53, animalHead('cat', 'waiting'), 0.68),
    outlined(slab([-37, 12, 74, 29], 6, '#85502A'), 1.3),
    slab([-33, 16, 66, 21], 2.5, cream),
    rods,
    mirrored(outlined(oval(23, 12.5, 7, 5, cream), 1.3) + line('M21 14.5V17M25 14.5V17', 1)),
  ];
  return svgOf(BOX, ground, at(0, 1, parts.join(''), scale));
}

const square = icon(slab(BOX, 0, indigo), 0.92);
const splash = icon(slab(BOX, 24, indigo), 0.92);
const IMAGES = [
  ['assets/images/icon.png', square, 1024],
  ['assets/images/adaptive-icon.png', icon('', 0.58), 1024],
  ['assets/images/splash.png', splash, 512],
  ['public/icon-192.png', square, 192],
  ['public/icon-512.png', icon(slab(BOX, 0, indigo), 0.74), 512],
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
