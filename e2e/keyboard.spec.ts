import { expect, test, type Page } from '@playwright/test';

import { numberOfWords } from '../test/gate-words';
import { readProblem, shown } from './support/play';

async function tabTo(page: Page, handle: string) {
  const target = shown(page, handle);
  await target.waitFor();
  await expect(async () => {
    await page.keyboard.press('Tab');
    expect(await target.evaluate((element) => element === document.activeElement)).toBe(true);
  }).toPass({ intervals: [0], timeout: 15_000 });
}

async function start(page: Page, tile: string, mode: string) {
  await page.goto('/');
  for (const [handle, key] of [
    ['grade-9', 'Space'],
    [`tile-${tile}`, 'Enter'],
    [`mode-${mode}`, 'Space'],
    ['start', 'Enter'],
  ]) {
    await tabTo(page, handle);
    await page.keyboard.press(key);
  }
}

/** Hands in what was typed, and goes on through the review of a wrong answer. */
async function handIn(page: Page, isWrong: boolean) {
  await page.keyboard.press('Enter');
  if (!isWrong) return;
  await expect(shown(page, 'next')).toBeFocused();
  await page.keyboard.press('Enter');
}

test('a mental session, its mistakes and its retry take only digits and Enter', async ({
  page,
}) => {
  await start(page, 'mental', 'mental_mul');
  for (let number = 1; number <= 10; number++) {
    await expect(shown(page, 'counter')).toHaveText(`${number}/10`);
    const isWrong = number === 2;
    await page.keyboard.type(String((await readProblem(page)).answer + Number(isWrong)));
    await handIn(page, isWrong);
  }
  await expect(shown(page, 'score')).toHaveText('9 / 10');
  await expect(shown(page, 'go-on')).toBeFocused();
  await tabTo(page, 'retry');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'counter')).toHaveText('1/1');
  await expect(shown(page, 'answer-input')).toBeFocused();
});

test('on the abacus the focus comes back to the unit rod for every problem', async ({ page }) => {
  await start(page, 'abacus', 'mul');
  for (const [index, isWrong] of [false, true, false].entries()) {
    await expect(shown(page, 'counter')).toHaveText(`${index + 1}/10`);
    await expect(shown(page, 'rod-0')).toBeFocused();
    for (const digit of [...String((await readProblem(page)).answer + Number(isWrong))].reverse()) {
      await page.keyboard.press(digit);
      await page.keyboard.press('ArrowLeft');
    }
    await handIn(page, isWrong);
  }
  await expect(page.getByRole('img', { name: '2 right, 1 not right, 7 to go' })).toBeVisible();
});

test('a held Enter does not run through the review, and a dialog keeps the typing out', async ({
  page,
}) => {
  await start(page, 'mental', 'mental_mul');
  await shown(page, 'answer-input').waitFor();
  await page.keyboard.type('1');
  await shown(page, 'quit').press('Enter');
  await page.keyboard.type('2');
  await expect(shown(page, 'quit-stay')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(shown(page, 'quit')).toBeFocused();
  await page.keyboard.type('3');

  await page.keyboard.down('Enter');
  await expect(shown(page, 'next')).toBeFocused();
  await page.keyboard.down('Enter');
  await expect(shown(page, 'your-answer')).toHaveText('13');
});

test('the gate takes Arabic digits, and a second Enter buys nothing', async ({ page }) => {
  await page.goto('/pro');
  const number = numberOfWords(await shown(page, 'gate-words').innerText());
  await page.keyboard.type(number.toLocaleString('ar-EG'));
  await page.keyboard.press('Enter');
  await expect(shown(page, 'trial-badge')).toBeVisible();
  await page.keyboard.press('Enter');
  await shown(page, 'plan-monthly').tap();
  await page.goto('/');
  await expect(shown(page, 'lock-1')).toBeVisible();
});
