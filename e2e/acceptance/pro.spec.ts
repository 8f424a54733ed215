import { expect } from '@playwright/test';

import { shown, startSession } from '../support/play';
import { buyPro, passGate } from '../support/pro';
import { test } from '../support/update';

test.beforeEach(({ page }) => page.goto('/'));

test('2. three wrong entries close the gate, and grade 5 stays locked', async ({ page }) => {
  await shown(page, 'grade-5').tap();
  for (let tries = 0; tries < 3; tries++) {
    await shown(page, 'key-1').tap();
    await shown(page, 'gate-submit').tap();
  }
  await expect(shown(page, 'grade-5')).toHaveAccessibleName('Grade 5, locked');
});

test('10. a yearly purchase lifts the locks until its free week ends, and the trial is not offered again', async ({
  page,
  isUpdate,
}) => {
  await buyPro(page);
  await page.reload();
  await startSession(page, 1, 'div');

  // The released records have had their free week, so there the purchase is for a year.
  await page.clock.setFixedTime(Date.now() + (isUpdate ? 367 : 8) * 86_400_000);
  await page.goto('/');
  await expect(shown(page, /^lock-/)).toHaveCount(6);
  await shown(page, 'grade-1').tap();
  await passGate(page);
  await expect(page.getByText('No money is charged')).toBeVisible();
  await expect(shown(page, 'plan-yearly')).toBeVisible();
  await expect(shown(page, /^(trial-badge|rehearse-.*)$/)).toHaveCount(0);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('9. offline after one visit, free grades work and a cached Pro opens the rest', async ({
    page,
    context,
  }) => {
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await page.reload();
    await expect(shown(page, /^lock-/)).toHaveCount(6);
    await startSession(page, 7, 'mul');

    await page.goto('/');
    await buyPro(page);
    await page.reload();
    await startSession(page, 1, 'mul');
  });
});
