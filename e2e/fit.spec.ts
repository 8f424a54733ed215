import { expect, test } from '@playwright/test';

import { enter, shown } from './support/play';
import { buyPro } from './support/pro';

const SIZES = [
  [320, 568],
  [568, 320],
  [844, 390],
  [1366, 1024],
  [390, 844],
];

/** What is off the screen, cut short with an ellipsis, or spilling out of its button. */
function misfits(page) {
  return shown(page, /./).evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { left, top, right, bottom } = element.getBoundingClientRect();
        const isOff = left < 0 || top < 0 || right > innerWidth || bottom > innerHeight;
        const mustHoldItsText = element.matches('button, [data-testid$="-answer"]');
        return isOff || (mustHoldItsText && element.scrollWidth > element.clientWidth);
      })
      .map((element) => element.dataset.testid),
  );
}

async function expectToFit(page, sign) {
  await shown(page, sign).waitFor();
  for (const [width, height] of SIZES) {
    await page.setViewportSize({ width, height });
    // The old layout still fits for a frame or two.
    await page.evaluate(async () => {
      for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
    });
    const message = `${page.url()} with ${sign} at ${width}×${height}`;
    await expect.poll(() => misfits(page), { message }).toEqual([]);
  }
}

for (const locale of ['en-US', 'ja-JP']) {
  test.describe(locale, () => {
    test.use({ locale });
    test.beforeEach(({ page }) => page.goto('/'));

    test('the longest problem, its review and its demonstration fit each screen', async ({
      page,
    }) => {
      await buyPro(page);
      for (const query of [
        'mode=mitori',
        'mode=div&style=guided',
        'mode=mitori&style=own-soroban',
        'mode=mental_mitori&style=faint',
      ]) {
        await page.goto(`/session?grade=1&${query}`);
        await enter(page, 1);
        await expectToFit(page, 'check');
        await shown(page, 'check').tap();
        await expectToFit(page, 'next');
        await shown(page, 'show-me').tap();
        await expectToFit(page, 'play-pause');
      }
    });

    test('a hint, a lesson and Free Play fit each screen', async ({ page }) => {
      await page.goto('/tutorial/1');
      await expectToFit(page, 'target');
      await shown(page, 'check').tap();
      await expectToFit(page, 'hint');
      await page.goto('/lesson/div');
      await expectToFit(page, 'watch');
      await page.goto('/free-play');
      await expectToFit(page, 'readout');
    });
  });
}
