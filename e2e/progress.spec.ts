import { expect, test } from '@playwright/test';

import { playSession, shown, startSession } from './support/play';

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
