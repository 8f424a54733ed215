import { expect, test } from '@playwright/test';

import { shown } from './support/play';
import { passGate } from './support/pro';

test('both prices and Buy are in view with no scroll, even beside a message', async ({ page }) => {
  await page.goto('/pro');
  await passGate(page);
  await shown(page, 'restore').tap();
  await expect(shown(page, 'purchase-status')).toContainText('No purchase');
  for (const [width, height] of [
    [568, 320],
    [320, 568],
    [390, 844],
    [1024, 768],
  ]) {
    await page.setViewportSize({ width, height });
    for (const handle of ['plan-monthly', 'plan-yearly', 'buy'])
      await expect(shown(page, handle), `${handle} at ${width}`).toBeInViewport({ ratio: 1 });
  }
});
