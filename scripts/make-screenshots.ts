// Plays the production build and sets the README's screens side by side.
import type { Page } from '@playwright/test';

import { withBrowser } from '../bench/support/browser';
import { setBeads } from '../e2e/support/beads';
import { playSession, readProblem, shown, startSession } from '../e2e/support/play';
import { solve } from '../test/solve';

const PHONE = { width: 390, height: 780 };
const TABLET = { width: 1202, height: 780 };
const SHEET = { width: 1640, height: 1608 };

async function leaveOutThirdTerm(page: Page): Promise<void> {
  const kept = (await readProblem(page)).lines.toSpliced(2, 1);
  for (const count of kept.keys()) await setBeads(page, Math.abs(solve(kept.slice(0, count + 1))));
}

void withBrowser(async (bench) => {
  const page = await bench.newPage();
  const images: string[] = [];
  async function shoot(sign: string): Promise<void> {
    await shown(page, sign).first().waitFor();
    await page.waitForTimeout(500);
    images.push((await page.screenshot()).toString('base64'));
  }

  await page.setViewportSize(PHONE);
  await page.goto('/');
  await shoot('tile-abacus');
  await startSession(page, 9, 'mitori');
  await playSession(page, { count: 3 });
  await leaveOutThirdTerm(page);
  await shoot('term');
  await shown(page, 'check').tap();
  await shoot('your-answer');
  await shown(page, 'next').tap();
  await playSession(page, { count: 6 });
  await shoot('pass-mark');

  await page.setViewportSize(TABLET);
  await page.goto('/session?grade=7&mode=mitori&style=guided');
  await shoot('advice');
  await page.setViewportSize(PHONE);
  await page.goto('/tutorial/1');
  await shoot('target');

  await page.setViewportSize(SHEET);
  await page.setContent(`<meta name="viewport" content="width=device-width">
    <body style="display: flex; flex-wrap: wrap; gap: 16px; margin: 16px; background: #D9D2C0">
    ${images.map((image) => `<img style="border-radius: 24px" src="data:image/png;base64,${image}">`).join('')}`);
  await page.screenshot({ path: 'docs/screens.png' });
});
