import { expect, type Page } from '@playwright/test';

import { playSession, shown, startSession } from '../support/play';
import { passGate } from '../support/pro';
import { test } from '../support/update';

test.use({ timezoneId: 'Asia/Tokyo' });

/** From Home and back to it. */
async function resetRecords(page: Page) {
  for (const handle of ['settings', 'reset-records']) await shown(page, handle).tap();
  await passGate(page);
  await shown(page, 'reset-all').tap();
  await shown(page, 'confirm-word').fill('delete');
  for (const handle of ['confirm', 'back', 'back']) await shown(page, handle).tap();
}

test('1. a fresh install shows "No practice yet", zero counts and no accuracy', async ({
  page,
  isUpdate,
}) => {
  await page.goto('/');
  if (isUpdate) await resetRecords(page);
  await shown(page, 'tile-progress').tap();

  await expect(page.getByText('No practice yet')).toBeVisible();
  await expect(shown(page, 'today-problems')).toHaveText('0');
  await expect(shown(page, 'today-minutes')).toHaveText('0');
  await expect(shown(page, 'today-accuracy')).toHaveText('—');
});

test('5. ten correct answers offer no retry, and Progress lists the grade with today’s date', async ({
  page,
  isUpdate,
}) => {
  // Still 3 March in UTC.
  await page.clock.install({ time: '2027-03-04T07:00:00+09:00' });
  await page.goto('/');
  await startSession(page, 10, 'mul');
  await playSession(page);
  await expect(shown(page, 'score')).toHaveText('10 / 10');
  await expect(shown(page, 'pass-mark')).toBeVisible();
  await expect(shown(page, 'retry')).toHaveCount(0);

  // Loaded anew, so that the pass can only come from the database.
  await page.goto('/progress');
  await expect(shown(page, 'pass-10-mul')).toHaveText(/Grade 10 · Multiply\s*4 Mar 2027/);
  await expect(shown(page, /^pass-\d/)).toHaveCount(isUpdate ? 3 : 1);
});

test('12. three sessions today show 30 problems and the accuracy of their attempts', async ({
  page,
}) => {
  await page.clock.install({ time: '2027-03-04T16:00:00+09:00' });
  await page.goto('/');
  await startSession(page, 10, 'mental_mitori');
  await playSession(page, { wrong: [1] });
  await shown(page, 'again').tap();
  await playSession(page);
  await shown(page, 'again').tap();
  await playSession(page, { wrong: [2, 3, 10] });
  await shown(page, 'home').tap();
  await shown(page, 'tile-progress').tap();

  await expect(shown(page, 'today-problems')).toHaveText('30');
  await expect(shown(page, 'today-accuracy')).toHaveText('87%');
  const todays = shown(page, 'recent-session').filter({ hasText: '4 Mar' });
  await expect(todays).toHaveText([/7\/10$/, /10\/10$/, /9\/10$/]);
});
