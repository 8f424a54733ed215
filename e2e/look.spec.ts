import { expect, test } from '@playwright/test';

import { playSession, shown, startSession } from './support/play';

/** The animations that have begun on the page since `noteAnimations`. */
const animations = (page) => page.evaluate(() => window.begun.splice(0));

function noteAnimations() {
  window.begun = [];
  const { animate } = Element.prototype;
  Element.prototype.animate = function (frames, timing) {
    if (this.querySelector('[data-testid^="companion-"]')) window.begun.push(timing);
    return animate.call(this, frames, timing);
  };
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(noteAnimations);
  await page.goto('/');
});

test('the companion greets briefly, and stands still under Reduce Motion', async ({ page }) => {
  await shown(page, 'pick-animal').tap();
  const [{ duration, iterations }] = await animations(page);
  expect(duration * iterations).toBeLessThan(1000);

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await shown(page, 'animal-fish').tap();
  await expect(shown(page, 'companion-fish-waiting')).toBeVisible();
  expect(await animations(page)).toEqual([]);
});

test('the other ways to work are folded, and one that cannot pass says so', async ({ page }) => {
  await shown(page, 'tile-abacus').tap();
  await expect(shown(page, 'how')).toHaveText('How: On screen');
  await expect(shown(page, /^style-/)).toHaveCount(0);
  for (const handle of ['how', 'style-guided']) await shown(page, handle).tap();
  await expect(shown(page, 'how')).toHaveText(/Guided.*Cannot pass a grade/);
  for (const handle of ['how', 'style-own-soroban']) await shown(page, handle).tap();
  await expect(shown(page, 'how')).not.toContainText('Cannot');
});

test('a pass leads on to the next subject, also after its retry', async ({ page }) => {
  await startSession(page, 10, 'mental_mitori');
  await expect(shown(page, /^companion-/)).toHaveCount(0);
  await playSession(page, { wrong: [2] });
  await expect(shown(page, 'companion-cat-pleased')).toBeVisible();
  await expect(shown(page, 'go-on')).toHaveText('Grade 9 · Mental: Add');

  await shown(page, 'retry').tap();
  await playSession(page, { count: 1, wrong: [1] });
  await expect(shown(page, 'verdict')).toHaveText('Let’s try again');
  await shown(page, 'retry').tap();
  await playSession(page, { count: 1 });
  await shown(page, 'go-on').tap();
  await expect(shown(page, 'counter')).toHaveText('1/10');
  await expect(page).toHaveURL(/grade=9/);

  for (const handle of ['quit', 'quit-confirm', 'back']) await shown(page, handle).tap();
  await expect(shown(page, 'grade-9')).toBeChecked();
  for (const handle of ['grade-10', 'tile-mental']) await shown(page, handle).tap();
  await expect(shown(page, 'mode-mental_mitori')).toContainText('9/10Passed');
  await expect(shown(page, 'mode-mental_mul')).toContainText('−/10');
});
