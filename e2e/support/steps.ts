// Quick ways through the app, for tests whose subject is where they arrive.
import { expect, type Page } from '@playwright/test';

import { readProblem, shown } from './play';

/** Handles to press in turn, with spaces between them, or anything else to do. */
export type Step = string | ((page: Page) => Promise<unknown>);

const RING_MS = 1000;

export const oneByOne = (steps: Step[]) =>
  steps.flatMap((step): Step[] => (typeof step === 'string' ? step.split(' ') : [step]));

export async function follow(page: Page, steps: Step[]) {
  for (const step of oneByOne(steps)) {
    // A screen reader's press, which needs no scrolling and leaves no spot resting.
    if (typeof step === 'string')
      await shown(page, step)
        .and(page.locator(':not([aria-disabled])'))
        .first()
        .dispatchEvent('click');
    else await step(page);
  }
}

export const type = (handle: string, text: string) => (page: Page) =>
  shown(page, handle).fill(text);

/** Takes whatever way out each screen offers. */
export async function goHome(page: Page) {
  const leave = () => {
    const top = document.querySelector('[aria-modal=true]') ?? document;
    const find = (handle: string) =>
      [...top.querySelectorAll<HTMLElement>(`[data-testid=${handle}]`)].find((each) =>
        each.checkVisibility(),
      );
    if (find('tile-abacus')) return true;
    const exit = ['quit-confirm', 'home', 'quit', 'back', 'next'].map(find).find(Boolean);
    if (exit) exit.click();
    else document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
    return false;
  };
  await expect.poll(() => page.evaluate(leave), { intervals: [60] }).toBe(true);
}

/** Types a whole session or paper, with a mistake in the first problem. */
export const answerAll = (count: number) => async (page: Page) => {
  await shown(page, 'counter').waitFor();
  const isPaper = await shown(page, 'time-left').isVisible();
  for (let number = 1; number <= count; number++) {
    await expect(shown(page, 'counter')).toHaveText(`${number}/${count}`);
    const { answer } = await readProblem(page);
    await follow(page, [type('answer-input', String(answer + Number(number === 1))), 'check']);
    if (isPaper) continue;
    if (number === 1) await follow(page, ['next']);
    else await page.clock.fastForward(RING_MS);
  }
  if (isPaper) await follow(page, ['hand-in']);
  await shown(page, 'score').first().waitFor();
};
