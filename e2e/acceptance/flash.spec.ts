import { expect } from '@playwright/test';

import { solve } from '../../test/solve';
import { recordFlash } from '../support/flash';
import { enter, shown } from '../support/play';
import { test } from '../support/update';

test('8. Flash grade 10 shows the terms one by one, then the keypad, and marks their sum right', async ({
  page,
}) => {
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));
  await page.addInitScript(() => {
    navigator.wakeLock.request = () =>
      Promise.reject(new DOMException('Refused', 'NotAllowedError'));
  });
  await page.goto('/');
  await shown(page, 'tile-flash').tap();
  const flash = recordFlash(page);
  await shown(page, 'start').tap();
  await expect(shown(page, 'flash-stage')).toBeVisible();
  await expect(shown(page, 'key-0')).toHaveCount(0);

  const texts = (await flash).map(({ text }) => text);
  expect(texts.join('|')).toMatch(/^\d\|(\|\d\|){3}$/);
  await enter(page, solve(texts));
  await shown(page, 'check').tap();
  await expect(shown(page, 'counter')).toHaveText('2/10');
  expect(errors).toEqual([]);
});
