import { expect } from '@playwright/test';

import { SEED_FOR_43 } from '../../test/seed-for-43';
import { readBeads, setBeads } from '../support/beads';
import { checkAndGoOn, playSession, readProblem, shown, startSession } from '../support/play';
import { test } from '../support/update';

test('3. setting 34 for 43 shows both answers, tints both rods and shows 4 and 3 in red', async ({
  page,
}) => {
  await page.addInitScript((seed) => {
    const fill = crypto.getRandomValues.bind(crypto);
    crypto.getRandomValues = (bytes) => {
      if (bytes.byteLength !== 4) return fill(bytes);
      new DataView(bytes.buffer).setInt32(0, seed);
      return bytes;
    };
  }, SEED_FOR_43);
  await page.goto('/');
  await startSession(page, 10, 'mitori');
  expect((await readProblem(page)).answer).toBe(43);
  await setBeads(page, 34);
  await shown(page, 'check').tap();

  await expect(shown(page, 'your-answer')).toHaveText('34');
  await expect(shown(page, 'correct-answer')).toHaveText('43');
  await expect(shown(page, /^correct-digit-/)).toHaveCount(2);
  await expect(shown(page, 'correct-digit-1')).toHaveText('4');
  await expect(shown(page, 'correct-digit-0')).toHaveText('3');
  await expect(shown(page, 'correct-digit-0')).toHaveCSS('color', 'rgb(185, 44, 27)');
  await expect(shown(page, /^wrong-rod-/)).toHaveCount(2);
  expect(await readBeads(page)).toBe(34);
});

test('4. Retry wrong ones replays the three wrong problems', async ({ page }) => {
  await page.goto('/');
  await startSession(page, 9, 'mul');
  const problems = await playSession(page, { wrong: [2, 5, 10] });
  await expect(shown(page, 'score')).toHaveText('7 / 10');
  await shown(page, 'retry').tap();

  await expect(shown(page, 'counter')).toHaveText('1/3');
  expect(await playSession(page, { count: 3 })).toEqual([problems[1], problems[4], problems[9]]);
  await expect(shown(page, 'score')).toHaveText('3 / 3');
  await expect(shown(page, 'pass-mark')).toHaveCount(0);
  await shown(page, 'again').tap();
  await expect(shown(page, 'counter')).toHaveText('1/10');
});

test('11. rotating a tablet in mid-session keeps the beads and the answer', async ({ page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await page.goto('/');
  await startSession(page, 8, 'mitori');
  await playSession(page, { count: 1 });
  const problem = await readProblem(page);
  await setBeads(page, problem.answer);

  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(async () => {
    const term = await shown(page, 'term').first().boundingBox();
    expect(term.x + term.width).toBeLessThan((await shown(page, 'abacus').boundingBox()).x);
  }).toPass();
  expect(await readProblem(page)).toEqual(problem);
  expect(await readBeads(page)).toBe(problem.answer);
  await checkAndGoOn(page);
  await expect(shown(page, 'counter')).toHaveText('3/10');
});
