import { expect, test } from '@playwright/test';

import { solve } from '../test/solve';
import { playSession, shown, startSession } from './support/play';
import { passGate } from './support/pro';

test('the days follow midnight and travel while Progress is open', async ({ page, context }) => {
  const device = await context.newCDPSession(page);
  await device.send('Emulation.setTimezoneOverride', { timezoneId: 'America/New_York' });
  // The evening before the clocks go forward.
  await page.clock.install({ time: '2027-03-13T23:30:00-05:00' });
  await page.goto('/');
  await startSession(page, 10, 'mental_mitori');
  await playSession(page, { count: 2, wrong: [2] });
  await page.goto('/progress');
  const chart = shown(page, 'chart');
  await expect(shown(page, 'today-problems')).toHaveText('2');
  await expect(chart.locator('svg text').filter({ hasText: 'Mar' }).last()).toHaveText('13 Mar');

  await page.clock.fastForward('31:00');
  await expect(shown(page, 'today-problems')).toHaveText('0');
  await expect(shown(page, 'today-detail')).toHaveText('Last practice: 13 Mar 2027');
  await expect(chart.locator('svg text').filter({ hasText: 'Mar' }).last()).toHaveText('14 Mar');
  await expect(chart).toHaveAccessibleName('Day by day. 13 Mar: 2 problems, 50%');

  await device.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
  await page.clock.fastForward('01:00');
  await expect(shown(page, 'today-problems')).toHaveText('2');
});

test('the week names what goes well, shows a real mistake, starts its practice and gives a verdict', async ({
  page,
}) => {
  await page.goto('/');
  await startSession(page, 10, 'mental_div');
  const problems = await playSession(page, { count: 5, wrong: [1, 4] });
  await page.goto('/progress');
  await expect(shown(page, 'readiness')).toContainText(/Too little work to tell.*15 more in Lists/);

  await page.goto('/session?grade=10&mode=mitori&style=own-soroban');
  await playSession(page);
  await shown(page, 'again').tap();
  await playSession(page, { count: 5 });
  await page.goto('/progress');
  await expect(shown(page, 'going-well')).toContainText('My own soroban: 100% right');
  await expect(shown(page, 'verdict-ready')).toBeVisible();
  await expect(shown(page, 'projection')).toContainText('Lists 15/15. The pass mark is 10.');

  await expect(shown(page, 'to-work-on')).toContainText('Mental: Divide: 60% right');
  await shown(page, 'to-work-on').tap();
  await expect(shown(page, 'correct-answer')).toHaveText(String(solve(problems[3])));
  await shown(page, 'next').tap();
  await shown(page, 'practise').tap();
  await expect(shown(page, 'counter')).toHaveText('1/10');
  await expect(page).toHaveURL(/mode=mental_div/);
});

test('from Worksheets, one gate leads through buying and back to the grade that was tapped', async ({
  page,
}) => {
  await page.goto('/settings');
  await shown(page, 'worksheets').tap();
  await passGate(page);
  for (const handle of ['sheet-grade-5', 'buy', 'pro-done']) await shown(page, handle).tap();
  await expect(shown(page, 'sheet-grade-5')).toBeChecked();

  await page.goBack();
  await expect(shown(page, 'vibration')).toBeVisible();
  await page.goForward();
  await expect(shown(page, 'gate-words')).toBeVisible();
});
