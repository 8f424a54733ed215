import { expect, type Locator, type Page } from '@playwright/test';

import { solve } from '../../test/solve';
import { setBeads } from './beads';

/** Screens that are covered stay in the page, so only the visible handle counts. */
export function shown(page: Page, testId: string | RegExp): Locator {
  return page.getByTestId(testId).filter({ visible: true });
}

/** From Home, as a child does it: a grade, a tile, a mode, Start. */
export async function startSession(page: Page, grade: number, mode: string, style?: string) {
  const tile = mode === 'flash' ? 'flash' : mode.startsWith('mental') ? 'mental' : 'abacus';
  await shown(page, `grade-${grade}`).tap();
  await shown(page, `tile-${tile}`).tap();
  await shown(page, `mode-${mode}`).tap();
  if (style) for (const handle of ['how', `style-${style}`]) await shown(page, handle).tap();
  await shown(page, 'start').tap();
  await expect(shown(page, 'counter')).toHaveText('1/10');
}

export async function readProblem(page: Page): Promise<{ lines: string[]; answer: number }> {
  const written = shown(page, /^(term|problem)$/);
  await written.first().waitFor();
  const lines = await written.allTextContents();
  return { lines, answer: solve(lines) };
}

/** Sets the beads or presses the keys, whichever the screen takes. */
export async function enter(page: Page, value: number) {
  await shown(page, 'check').waitFor();
  if ((await shown(page, 'answer-input').count()) === 0) return setBeads(page, value);
  const signs: Record<string, string> = { '.': 'point', '-': 'minus' };
  for (const key of String(value)) await shown(page, `key-${signs[key] ?? key}`).tap();
}

/** Taps Check and waits for the next problem or the result, passing through a review if told to. */
export async function checkAndGoOn(page: Page, { review = false } = {}) {
  const counter = await shown(page, 'counter').textContent();
  await shown(page, 'check').tap();
  if (review) await shown(page, 'next').tap();
  await expect(shown(page, 'counter').filter({ hasText: new RegExp(`^${counter}$`) })).toHaveCount(
    0,
  );
}

/** Answers `count` problems, wrongly at the numbers (from 1) in `wrong`. Returns their lines. */
export async function playSession(
  page: Page,
  { count = 10, wrong = [] as number[], isExam = false } = {},
) {
  const problems: string[][] = [];
  for (let number = 1; number <= count; number++) {
    const { lines, answer } = await readProblem(page);
    const isWrong = wrong.includes(number);
    problems.push(lines);
    await enter(page, answer + Number(isWrong));
    await checkAndGoOn(page, { review: isWrong && !isExam });
  }
  return problems;
}
