import { expect, test } from '@playwright/test';

import { HOME_BUDGET_KB, homeKb } from '../scripts/script-sizes';
import { shown } from './support/play';

test('Home’s scripts are within their budget', () => {
  expect(homeKb('dist')).toBeGreaterThan(100);
  expect(homeKb('dist')).toBeLessThanOrEqual(HOME_BUDGET_KB);
});

test('Home shows without the other screens, which are fetched until they come', async ({
  page,
}) => {
  await page.route('**/rest-*.js', (route) => route.abort());
  await page.goto('/');
  await shown(page, 'tile-free-play').tap();
  await expect(page.getByText('Still loading')).toBeVisible();
  await page.unrouteAll();
  await expect(shown(page, 'readout')).toBeVisible();
});

test('no script needs a second try where nothing fails', async ({ page }) => {
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(60_000);
  await page.goto('/free-play');
  await expect(shown(page, 'readout')).toBeVisible();
});

test.describe('in Japanese', () => {
  test.use({ locale: 'ja-JP' });

  test('Home waits for its words, which are fetched until they come', async ({ page }) => {
    await page.route('**/index-*.js', (route) => route.abort());
    await page.goto('/');
    for (let tries = 0; tries < 3; tries++) await page.waitForEvent('requestfailed');
    await expect(page.locator('#root')).toHaveText('');
    await page.unrouteAll();
    await expect(shown(page, 'tile-abacus')).toHaveText('そろばん');
  });
});
