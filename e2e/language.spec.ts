import { expect, test } from '@playwright/test';

import { shown } from './support/play';

test('the language follows the switch in Settings, and stays after a restart', async ({ page }) => {
  await page.goto('/settings');
  await shown(page, 'language-ja').tap();
  await shown(page, 'pro-status').tap();
  await expect(shown(page, 'gate-words')).toHaveText(/^[一二三四五六七八九十百]+$/);
  await page.goto('/');
  await expect(shown(page, 'tile-mental')).toHaveText('あんざん');
});
