import { expect } from '@playwright/test';

import { solve } from '../../test/solve';
import { watchFlash } from '../support/flash';
import { checkAndGoOn, enter, readProblem, shown } from '../support/play';
import { buyPro } from '../support/pro';
import { test } from '../support/update';

const graded = (mode: string, style: string) => `/session?grade=9&mode=${mode}&style=${style}`;
const exam = (discipline: string) => `/exam?grade=9&discipline=${discipline}`;

// The numbered checks play the plain ones. With no voice in this browser, a read list is written.
const WAYS = [
  graded('mitori', 'guided'),
  graded('div', 'own-soroban'),
  graded('mitori', 'read-aloud'),
  graded('mental_mitori', 'faint'),
  graded('mental_mul', 'touch'),
  graded('mental_div', 'frame'),
  '/session?kind=drill&technique=ten',
  '/session?kind=dan&dan=2',
  '/session?kind=free-flash&digits=1&terms=2&intervalMs=800',
  ...['abacus', 'mental', 'flash'].map(exam),
];

test('every other way to practise takes an answer, and Progress counts it', async ({ page }) => {
  // The frames report a clock that runs three times as fast, to shorten the flashes.
  await page.addInitScript(() => {
    const request = window.requestAnimationFrame;
    window.requestAnimationFrame = (callback) => request((atMs) => callback(atMs * 3));
  });
  await page.goto('/');
  await buyPro(page);

  for (const way of WAYS) {
    await test.step(way, async () => {
      await page.goto(way);
      const flash = /flash|dan/.test(way) && watchFlash(page);
      if (way.startsWith('/exam')) await shown(page, 'start-paper').tap();
      await enter(
        page,
        flash ? solve((await flash).map(String)) : (await readProblem(page)).answer,
      );
      await checkAndGoOn(page);
      for (const handle of ['quit', 'quit-confirm']) await shown(page, handle).tap();
      await shown(page, 'tile-progress').waitFor();
    });
  }

  await shown(page, 'tile-progress').tap();
  await expect(shown(page, 'trend-summary')).toContainText(`${WAYS.length} problems`);
  await expect(shown(page, 'today-accuracy')).toHaveText('100%');
});
