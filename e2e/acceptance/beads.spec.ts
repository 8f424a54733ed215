import { expect } from '@playwright/test';

import { dragBead, readBeads, setBeads } from '../support/beads';
import { shown } from '../support/play';
import { test } from '../support/update';

test('6. setting 3 in tutorial step 1 unlocks step 2, also after a restart', async ({ page }) => {
  await page.goto('/');
  await shown(page, 'tile-tutorial').tap();
  await expect(shown(page, 'step-2')).toBeDisabled();
  await shown(page, 'step-1').tap();
  await expect(shown(page, 'target')).toHaveText('Set 3');
  await setBeads(page, 3);
  await shown(page, 'check').tap();
  await expect(shown(page, 'target')).toHaveText('Set 5');

  await page.goto('/tutorial');
  await expect(shown(page, 'step-1')).toHaveAccessibleName('1 One-beads, Set 3, done');
  await expect(shown(page, 'step-2')).toBeEnabled();
  await expect(shown(page, 'step-3')).toBeDisabled();
});

test('7. with vibration off, a flicked bead moves and no haptic fires', async ({
  page,
  isUpdate,
}) => {
  await page.addInitScript(() => {
    window.vibrations = 0;
    navigator.vibrate = () => Boolean(++window.vibrations);
  });
  async function vibrationsOfAFlick() {
    await shown(page, 'tile-free-play').tap();
    await page.evaluate(() => (window.vibrations = 0));
    await (await dragBead(page, 0, 2, -1)).lift();
    expect(await readBeads(page)).toBe(2);
    await shown(page, 'back').tap();
    return page.evaluate(() => window.vibrations);
  }
  await page.goto('/');
  // The released records have it switched off.
  expect(await vibrationsOfAFlick()).toBe(isUpdate ? 0 : 1);

  await shown(page, 'settings').tap();
  await shown(page, 'vibration').tap();
  await shown(page, 'back').tap();
  expect(await vibrationsOfAFlick()).toBe(isUpdate ? 1 : 0);
});
