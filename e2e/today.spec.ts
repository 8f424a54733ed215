import { expect, test } from '@playwright/test';

import { playSession, readProblem, shown, startSession } from './support/play';
import { passGate } from './support/pro';

async function tap(page, ...handles) {
  for (const handle of handles) await shown(page, handle).tap();
}

// ts-fsrs gives Date this method as it loads.
const hasScheduler = (page) => page.evaluate(() => 'dueFormat' in Date.prototype);

test('a day from a parent’s starting point survives leaving, and earns a stamp and a ring', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('/');
  await tap(page, 'settings', 'starting-point');
  await passGate(page);
  await tap(page, 'start-gate-10');
  await expect(shown(page, 'start-gate-10')).toBeChecked();
  await tap(page, 'back', 'back');
  expect(await hasScheduler(page)).toBe(false);

  await tap(page, 'today');
  await playSession(page, { count: 2 });
  expect(await hasScheduler(page)).toBe(true);
  const problem = await readProblem(page);
  await page.reload();
  expect(await readProblem(page)).toEqual(problem);
  await tap(page, 'quit', 'quit-confirm');
  await expect(shown(page, 'part-new-current')).toBeVisible();
  await expect(shown(page, 'day-stamp')).toHaveCount(0);

  await tap(page, 'today');
  for (let number = 1; number <= 10; number++) {
    await expect(shown(page, 'counter')).toHaveText(`${number}/10`);
    await page.clock.fastForward('01:15');
    await playSession(page, { count: 1 });
  }
  await expect(shown(page, 'today-done')).toBeVisible();
  await tap(page, 'home');
  for (const handle of ['day-stamp', 'part-head-done', 'ring-10'])
    await expect(shown(page, handle)).toHaveCount(1);
  await tap(page, 'tile-progress');
  await expect(shown(page, 'recent-session')).toHaveText([/\(Today\)/]);
  await tap(page, 'back', 'today');
  await expect(page).toHaveURL(/kind=extra/);
});

test('a learner with a pass is not asked whether they are new, and starts after its gate', async ({
  page,
}) => {
  await page.goto('/');
  await startSession(page, 10, 'mitori', 'own-soroban');
  await playSession(page);
  await tap(page, 'home', 'today');
  await expect(shown(page, 'item-list-watch')).toBeVisible();
  await page.goto('/starting-point');
  await passGate(page);
  await expect(
    shown(page, /^start-unit-/).and(page.getByRole('radio', { checked: true })),
  ).toHaveText('Add 6 and 7');
});
