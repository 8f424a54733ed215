import { expect, test } from '@playwright/test';

import { readBeads, setBeads } from './support/beads';
import { setForeground } from './support/foreground';
import { checkAndGoOn, playSession, readProblem, shown, startSession } from './support/play';

test.beforeEach(({ page }) => page.goto('/'));

test('a quotient counts at the marked rod, unless beads are left over', async ({ page }) => {
  await startSession(page, 9, 'div');
  await setBeads(page, (await readProblem(page)).answer * 100);
  await checkAndGoOn(page);
  const { answer } = await readProblem(page);
  await setBeads(page, answer * 100 + 3);
  await shown(page, 'check').tap();
  await expect(shown(page, 'your-answer')).toHaveText(String(answer));
  await expect(shown(page, 'left-over')).toHaveText('3 left over');
  await expect(shown(page, /^correct-digit-/)).toHaveText(['0']);
});

test('Clear can be undone, and leaving asks first and keeps the answers', async ({ page }) => {
  await startSession(page, 10, 'mitori');
  await playSession(page, { count: 1 });
  await setBeads(page, 27);
  await shown(page, 'clear').tap();
  expect(await readBeads(page)).toBe(0);
  await shown(page, 'clear').tap();
  await shown(page, 'quit').tap();
  await shown(page, 'quit-stay').tap();
  expect(await readBeads(page)).toBe(27);

  await shown(page, 'quit').tap();
  await shown(page, 'quit-confirm').tap();
  await shown(page, 'back').tap();
  await shown(page, 'tile-progress').tap();
  await expect(shown(page, 'today-problems')).toHaveText('1');
});

test('screen sleep keeps the round, and more than five minutes ends it', async ({ page }) => {
  await page.clock.install();
  await startSession(page, 10, 'mitori');
  await playSession(page, { count: 1 });
  await setBeads(page, 8);
  await setForeground(page, false);
  await page.clock.fastForward('04:00');
  await setForeground(page, true);
  expect(await readBeads(page)).toBe(8);

  await setForeground(page, false);
  await page.clock.fastForward('05:01');
  await setForeground(page, true);
  await expect(shown(page, 'score')).toHaveText('1 / 10');
  await expect(shown(page, 'time-taken')).toHaveText(/^[01]:\d\d$/);
});

test('a mental answer is right however it is typed', async ({ page }) => {
  await startSession(page, 7, 'mental_mul');
  const fullWidth = (text) => text.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);
  for (const spell of [fullWidth, (text) => ` ${text} `, (text) => `0,${text.padStart(3, '0')}`]) {
    await shown(page, 'answer-input').fill(spell(String((await readProblem(page)).answer)));
    await checkAndGoOn(page);
  }
  await page.keyboard.press('Enter');
  await expect(page.getByText('Type a number first.')).toBeVisible();
  await shown(page, 'key-9').tap();
  await page.keyboard.press('Backspace');
  await page.keyboard.type(String((await readProblem(page)).answer));
  await page.keyboard.press('Enter');
  await expect(shown(page, 'counter')).toHaveText('5/10');

  await page.keyboard.type('1234567890123');
  await expect(page.getByText('That is more than 12 digits.')).toBeVisible();
  await shown(page, 'check').tap();
  await expect(shown(page, 'your-answer')).toHaveText('123,456,789,012');
  await expect(shown(page, 'abacus')).toHaveCount(0);
});

test('my own soroban passes an abacus grade from the keypad', async ({ page }) => {
  await startSession(page, 10, 'mul', 'own-soroban');
  await expect(shown(page, 'abacus')).toHaveCount(0);
  await playSession(page);
  await expect(shown(page, 'pass-mark')).toBeVisible();
  await shown(page, 'home').tap();
  await shown(page, 'tile-abacus').tap();
  await expect(shown(page, 'mode-mul')).toHaveAccessibleName('Multiply, passed');
});

test('mastering faint beads suggests the next level and passes no grade', async ({ page }) => {
  await startSession(page, 10, 'mental_mitori', 'faint');
  await setBeads(page, 6);
  await playSession(page);
  await expect(shown(page, 'score')).toHaveText('10 / 10');
  await expect(shown(page, 'pass-mark')).toHaveCount(0);
  await expect(shown(page, 'next-fade')).toHaveText('Try next: Beads under my finger');
  await shown(page, 'next-fade').tap();
  await setBeads(page, 6);
  expect(await readBeads(page)).toBe(6);
});
