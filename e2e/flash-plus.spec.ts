import { expect, test, type Page } from '@playwright/test';

import { watchFlash } from './support/flash';
import { enter, shown } from './support/play';
import { buyPro } from './support/pro';

const total = (terms: number[]) => terms.reduce((sum, term) => sum + term);

/** Answers the coming flash, `error` too high, and returns its terms. */
async function answerFlash(page: Page, begin: () => Promise<void>, error = 0) {
  const [terms] = await Promise.all([watchFlash(page), begin()]);
  await enter(page, total(terms) + error);
  return terms;
}

test('without Pro, a dan and a fast setting lead to the gate', async ({ page }) => {
  await page.goto('/flash-plus');
  await shown(page, 'dan-1').tap();
  await expect(shown(page, 'gate-words')).toBeVisible();
  await page.goBack();
  await shown(page, 'intervalMs-less').tap();
  await shown(page, 'start').tap();
  await expect(shown(page, 'gate-words')).toBeVisible();
});

test('dan 10 flashes 15 terms, and a miss is reviewed and replayed', async ({ page }) => {
  await page.goto('/');
  await buyPro(page);
  await shown(page, 'tile-flash').tap();
  await shown(page, 'flash-plus').tap();
  const terms = await answerFlash(page, () => shown(page, 'dan-10').tap(), 1);
  expect(terms.join(' ')).toMatch(/^\d{3}( \d{3}){14}$/);
  await shown(page, 'check').tap();
  await expect(shown(page, 'running-total')).toHaveText(
    terms.map((_, index) => total(terms.slice(0, index + 1)).toLocaleString('en')),
  );

  const [replayed] = await Promise.all([watchFlash(page), shown(page, 'replay').tap()]);
  expect(replayed).toEqual(terms);
});

test('a free setting is played through, and its best is kept', async ({ page }) => {
  // Ten countdowns are slow, so the frames report a clock that runs three times as fast.
  await page.addInitScript(() => {
    const request = window.requestAnimationFrame;
    window.requestAnimationFrame = (callback) => request((atMs) => callback(atMs * 3));
  });
  await page.goto('/flash-plus');
  for (let press = 0; press < 3; press++) await shown(page, 'terms-less').tap();
  await expect(shown(page, 'terms-less')).toBeDisabled();
  for (let number = 1; number <= 10; number++) {
    const begin = () => shown(page, number === 1 ? 'start' : 'check').tap();
    expect(await answerFlash(page, begin)).toHaveLength(2);
  }
  await shown(page, 'check').tap();
  await expect(shown(page, 'score')).toContainText('10');

  await page.goto('/flash-plus');
  await expect(shown(page, 'best')).toHaveText('1-digit × 2 · 1 s eachBest 10/10');
});
