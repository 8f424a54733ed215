import { expect, test } from '@playwright/test';

import { readBeads, setBeads } from './support/beads';
import { enter, playSession, readProblem, shown, startSession } from './support/play';

async function kill(page, awayMs = 0) {
  await page.close({ runBeforeUnload: true });
  const next = await page.context().newPage();
  if (awayMs) await next.clock.setSystemTime(Date.now() + awayMs);
  await next.goto('/');
  return next;
}

test('a reload or a kill comes back to the same problem and beads, and a long break to Home', async ({
  page,
}) => {
  await page.goto('/');
  await startSession(page, 10, 'mitori');
  await playSession(page, { count: 1 });
  const problem = await readProblem(page);
  await setBeads(page, 27);
  await page.reload();
  expect([await readProblem(page), await readBeads(page)]).toEqual([problem, 27]);

  await setBeads(page, 77);
  const second = await kill(page);
  await expect(shown(second, 'counter')).toHaveText('2/10');
  expect([await readProblem(second), await readBeads(second)]).toEqual([problem, 77]);

  const third = await kill(second, 6 * 60_000);
  await shown(third, 'tile-progress').tap();
  await expect(shown(third, 'recent-session')).toHaveCount(1);
});

test('the browser’s Back asks first, also after a reload, and Stop then leaves', async ({
  page,
}) => {
  await page.goto('/');
  await startSession(page, 10, 'mental_mul');
  await enter(page, 12);
  for (const before of [() => undefined, () => undefined, () => page.reload()]) {
    await before();
    await expect(shown(page, 'answer-input')).toHaveValue('12');
    await page.goBack();
    await shown(page, 'quit-stay').tap();
    await expect(page).toHaveURL(/\/session\?.*chain=/);
  }
  await page.goBack();
  await shown(page, 'quit-confirm').tap();
  await expect(shown(page, 'tile-mental')).toBeVisible();

  await startSession(page, 10, 'mental_mul');
  await page.goBack();
  await shown(page, 'quit-confirm').tap();
  await expect(page).toHaveURL(/\/select/);
  await page.goBack();
  await expect(shown(page, 'tile-mental')).toBeVisible();
});

test('a sitting keeps its true time through a reload, and its finished papers for the day', async ({
  page,
}) => {
  await page.clock.install({ time: new Date(2027, 2, 4, 10) });
  await page.goto('/exam?grade=9&discipline=abacus');
  await shown(page, 'start-paper').tap();
  await playSession(page, { count: 1, isExam: true });
  await page.clock.fastForward('03:00');
  await page.reload();
  await expect(shown(page, 'time-left')).toHaveText(/^3:\d\d$/);
  await page.clock.fastForward('04:00');

  await shown(page, 'start-paper').tap();
  await expect(shown(page, 'problem')).toContainText('×');
  await page.goBack();
  await shown(page, 'quit-confirm').tap();
  for (const handle of ['grade-9', 'tile-abacus', 'start-exam', 'start-paper'])
    await shown(page, handle).tap();
  await expect(shown(page, 'problem')).toContainText('×');
  await page.clock.fastForward('07:00');
  await expect(shown(page, 'score')).toHaveText(['1 / 15', '0 / 15']);
});

test('the way to work and the flash dials are remembered', async ({ page }) => {
  await page.goto('/flash-plus');
  await shown(page, 'terms-less').tap();
  await shown(page, 'back').tap();
  await startSession(page, 10, 'mitori', 'own-soroban');
  await shown(page, 'quit').tap();
  await shown(page, 'quit-confirm').tap();
  await shown(page, 'start').waitFor();

  await page.goto('/flash-plus');
  await expect(shown(page, 'terms-value')).toHaveText('4');
  await shown(page, 'back').tap();
  await startSession(page, 9, 'mul');
  await expect(shown(page, 'answer-input')).toBeVisible();
});
