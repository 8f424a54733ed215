import { expect, test } from '@playwright/test';

import { playSession, shown, startSession } from '../support/play';

test.use({ timezoneId: 'Asia/Tokyo' });

test('1. a fresh install shows "No practice yet", zero counts and no accuracy', async ({
  page,
}) => {
  await page.goto('/');
  await shown(page, 'tile-progress').tap();

  await expect(page.getByText('No practice yet')).toBeVisible();
  await expect(shown(page, 'today-problems')).toHaveText('0');
  await expect(shown(page, 'today-minutes')).toHaveText('0');
  await expect(shown(page, 'today-accuracy')).toHaveText('—');
});

test('5. ten correct answers offer no retry, and Progress lists the grade with today’s date', async ({
  page,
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
  await expect(shown(page, /^pass-\d/)).toHaveText([/Grade 10 · Multiply\s*4 Mar 2027/]);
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
  await expect(shown(page, 'recent-session')).toHaveText([/7\/10$/, /10\/10$/, /9\/10$/]);
});
