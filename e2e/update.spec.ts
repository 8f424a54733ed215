// The expected values are what version 0.1.0 showed for the records that it had made.
import { expect, test, type Page } from '@playwright/test';

import { repeated } from '../test/released-records';
import { readBeads } from './support/beads';
import { playSession, shown } from './support/play';
import { printOut } from './support/print';
import { passGate } from './support/pro';
import { installReleasedRecords } from './support/update';

const LISTS = '/progress/36256618-8647-402c-a573-5c8c9b79bc10';
const DIVISIONS = '/progress/03e022d8-8e6f-4ef7-b857-fbf1ff48bdd8';

test.use({ timezoneId: 'Asia/Tokyo' });

async function openInMarch(page: Page, day: number, path: string) {
  await page.clock.setSystemTime(`2026-03-0${day}T23:00+09:00`);
  await page.goto(path);
}

test('each day keeps its figures, by the present rules for blanks and time', async ({ page }) => {
  await installReleasedRecords(page);
  // Version 0.1.0 counted the blanks of a paper as problems, and left reviews out of the minutes.
  const days = [
    { day: 1, learner: 1, problems: 55, percent: 71, blanks: 0, minutesOfRows: 15 },
    { day: 2, learner: 1, problems: 47, percent: 68, blanks: 9, minutesOfRows: 15 },
    { day: 2, learner: 2, problems: 40, percent: 55, blanks: 16, minutesOfRows: 5 },
    { day: 3, learner: 1, problems: 54, percent: 76, blanks: 8, minutesOfRows: 5 },
  ];
  for (const { day, learner, problems, percent, blanks, minutesOfRows } of days) {
    await openInMarch(page, day, '/progress');
    await shown(page, `learner-${learner}`).tap();
    const [right, answered] = [Math.round((problems * percent) / 100), problems - blanks];
    await expect(shown(page, /^today-(problems|accuracy|minutes)$/)).toHaveText([
      `${answered}`,
      `${Math.round((100 * right) / answered)}%`,
      `${minutesOfRows}`,
    ]);
  }
});

test('passes, sittings and certificates are as they were, and techniques are reported', async ({
  page,
}) => {
  await installReleasedRecords(page);
  await openInMarch(page, 3, '/progress');
  await expect(shown(page, /^pass-\d/)).toHaveText([
    /Grade 10 · Mental: Add\s*2 Mar 2026/,
    /Grade 10 · Multiply\s*1 Mar 2026/,
    /Grade 8 · Add and subtract\s*1 Mar 2026/,
  ]);
  await expect(shown(page, 'recent-session')).toContainText([
    /Grade 1 · Multiply.*0:28 · Unfinished1\/2/,
    /My own flash.*0:39 · Unfinished3\/4/,
    /Dan 2.*0:08 · Retry.*2\/2/,
    /Dan 2.*1:27 · Passed.*8\/10/,
  ]);
  await shown(page, 'more-sittings').tap();
  await expect(shown(page, 'sitting')).toHaveText([
    'Zenshuren grade 6 · Mental · Unfinished',
    'Grade 10 · Flash · Passed',
    'Zenshuren grade 8 · Abacus Practice · Unfinished',
    'Zenshuren grade 9 · Abacus Practice · Passed',
  ]);
  await expect(shown(page, 'exam-paper')).toHaveText([
    /1:17 · Passed14\/20$/,
    /1:18 · Passed12\/15$/,
    /0:51 · Unfinished2\/3$/,
    /2:23 · Passed10\/15$/,
    /7:16 · Passed10\/15$/,
  ]);
  // The coach reads the old traces again, in the background.
  await expect(shown(page, 'technique-direct')).toContainText(/\d.* right/);

  await shown(page, 'certificate').last().tap();
  await passGate(page);
  await expect((await printOut(page)).getByRole('main')).toContainText(
    /Grade 9 · Abacus Practice.*2 Mar 2026/s,
  );
});

test('bests, ticks, settings and Pro are as they were', async ({ page }) => {
  await installReleasedRecords(page);
  await openInMarch(page, 3, '/');
  await expect(shown(page, /^learner-\d/)).toHaveText(['Learner 1', 'いもうと']);
  await expect(shown(page, 'grade-9')).toBeChecked();
  await expect(shown(page, /^lock-/)).toHaveCount(0);
  await shown(page, 'settings').tap();
  await expect(shown(page, 'vibration')).not.toBeChecked();

  await page.goto('/tutorial');
  await expect(shown(page, 'step-4')).toHaveAccessibleName(/done$/);
  await expect(shown(page, 'step-6')).toBeDisabled();

  await page.goto('/flash-plus');
  await expect(shown(page, 'dan-2')).toContainText('8/10');
  // Both tries at the free setting were abandoned.
  await expect(shown(page, 'best')).toHaveCount(0);
});

test('old mistakes are reviewed on their beads, and retried', async ({ page }) => {
  await installReleasedRecords(page);
  await openInMarch(page, 4, DIVISIONS);
  await shown(page, 'line-wrong').first().tap();
  await expect(shown(page, 'your-answer')).toHaveText('82');
  await expect(shown(page, 'left-over')).toHaveText('3 left over');
  expect(await readBeads(page)).toBe(8203);

  await page.goto(LISTS);
  await shown(page, 'line-wrong').last().tap();
  await expect(shown(page, /^(your|correct)-answer$/)).toHaveText(['147', '247']);
  await expect(shown(page, 'slip-at-2')).toContainText('19');
  await expect(shown(page, 'advice')).toContainText(/97.*carry/);
  await shown(page, 'next').tap();

  await shown(page, 'retry').tap();
  const [first] = await playSession(page, { count: 3 });
  expect(first).toEqual(['57', '62', '89', '94', '86']);
  await expect(shown(page, 'score')).toHaveText('3 / 3');
});

test('a long history is converted behind a progress bar, and a reload then loses nothing', async ({
  page,
}) => {
  await installReleasedRecords(page, repeated(150));
  await openInMarch(page, 3, '/progress');
  await page.waitForFunction(() => document.querySelector('[role=progressbar]')?.ariaValueNow > 20);
  await page.reload();
  await expect(shown(page, 'migrating')).toBeVisible();
  await shown(page, 'days-30').tap();
  await expect(shown(page, 'trend-summary')).toHaveText(/^1,?390 problems on 30 of 30 days$/);
});
