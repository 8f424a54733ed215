import { expect, test } from '@playwright/test';

import { readBeads, setBeads } from './support/beads';
import { shown } from './support/play';

const STARTS = [0, 0, 0, 0, 1, 9, 4, 3, 9, 8, 7, 12];
const TARGETS = [3, 5, 7, 62, 8, 3, 5, 7, 10, 15, 4, 3];

test('a beginner watches, is given a hint, and finishes all twelve steps', async ({ page }) => {
  await page.clock.install();
  await page.goto('/tutorial/12');
  await shown(page, 'step-1').tap();

  await shown(page, 'show-me').tap();
  await expect(shown(page, 'cue-0-3')).toBeVisible();
  await expect(page.getByTestId('hand-thumb')).toBeAttached();
  await expect.poll(() => readBeads(page)).toBe(3);
  await shown(page, 'my-turn').tap();
  await expect.poll(() => readBeads(page)).toBe(0);
  await setBeads(page, 4);
  await shown(page, 'check').tap();
  await expect(shown(page, 'hint')).toHaveText('That is 4. Slide one bead back.');

  for (const [at, target] of TARGETS.entries()) {
    await expect(page.getByRole('heading', { name: `Step ${at + 1} ·` })).toBeVisible();
    if (at > 0) expect(await readBeads(page)).toBe(STARTS[at]);
    await setBeads(page, target);
    await page.clock.fastForward(500);
    await shown(page, 'check').tap();
    await page.clock.fastForward(1000);
  }
  await expect(shown(page, 'step-12')).toHaveAccessibleName(/^12 Borrowing ten, .*, done$/);
  await expect(shown(page, 'to-drills')).toBeVisible();
});
