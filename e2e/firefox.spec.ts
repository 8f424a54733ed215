// Playwright drives only a Firefox of its own making, and Puppeteer the one that people have.
import { expect, test } from '@playwright/test';
import { launch, type Page } from 'puppeteer-core';

import { browserPath } from '../scripts/browser-path';
import { solve } from '../test/solve';

/** Longer than the rest that follows a press. */
const BETWEEN_CLICKS_MS = 400;

const handle = (testId: string) => `[data-testid="${testId}"]`;

async function textsOf(page: Page, testId: string) {
  await page.waitForSelector(handle(testId));
  return page.$$eval(handle(testId), (nodes) => nodes.map((node) => node.textContent));
}

async function click(page: Page, ...testIds: string[]) {
  for (const testId of testIds) {
    await page.waitForSelector(handle(testId));
    await new Promise((resolve) => setTimeout(resolve, BETWEEN_CLICKS_MS));
    await page.locator(handle(testId)).click();
  }
}

function beadsFor(value: number) {
  return [...String(value)]
    .reverse()
    .flatMap((digit, rod) => [
      ...(Number(digit) >= 5 ? [`bead-${rod}-five`] : []),
      ...(Number(digit) % 5 > 0 ? [`bead-${rod}-${Number(digit) % 5}`] : []),
    ]);
}

test('in Firefox, a short session is marked and kept', async ({ baseURL }) => {
  const executablePath = browserPath('Firefox', ['firefox-esr', 'firefox']);
  const firefox = await launch({ browser: 'firefox', executablePath });
  try {
    const page = await firefox.newPage();
    await page.goto(baseURL);
    await click(page, 'tile-abacus', 'start');
    await click(page, ...beadsFor(solve(await textsOf(page, 'term'))), 'check');
    await expect.poll(() => textsOf(page, 'counter')).toEqual(['2/10']);

    const wrong = solve(await textsOf(page, 'term')) + 1;
    await click(page, ...beadsFor(wrong), 'check');
    expect(await textsOf(page, 'your-answer')).toEqual([String(wrong)]);
    await click(page, 'next', 'quit', 'quit-confirm', 'back');

    await page.goto(`${baseURL}/progress`);
    await expect.poll(() => textsOf(page, 'today-problems')).toEqual(['2']);
    expect(await textsOf(page, 'today-accuracy')).toEqual(['50%']);
  } finally {
    await firefox.close();
  }
});
