import { expect, test } from '@playwright/test';

import { shown } from './support/play';
import { follow, goHome } from './support/steps';

test('the language follows the switch in Settings, and stays after a restart', async ({ page }) => {
  await page.goto('/settings');
  await shown(page, 'language-ja').tap();
  await shown(page, 'pro-status').tap();
  await expect(shown(page, 'gate-words')).toHaveText(/^[壱弐参伍拾百千]+$/);
  // A setting is written behind its change, and a read waits for the writes before it.
  await follow(page, [goHome, 'tile-progress']);
  await shown(page, 'today-problems').waitFor();
  await page.goto('/');
  await expect(shown(page, 'tile-mental')).toHaveText('あんざん');
});
