// The records that a scene starts from. Each set is made once, by using the app, and then copied.
import type { Browser, Page } from '@playwright/test';

import { passGate } from './pro';
import { answerAll, follow, goHome, type } from './steps';

/** With a digit after it, the longest name allowed, in the widest letter. */
export const LONG_NAME = 'W'.repeat(23);
const LEARNERS = 8;

const missed = (count: number) =>
  Array(count)
    .fill([type('answer-input', '9999'), 'check next'])
    .flat();

const MAKERS = {
  /** A new install. */
  async empty() {},
  /** A child whose parent has opened all the free units. */
  async placed(page: Page) {
    await page.goto('/');
    await follow(page, ['settings starting-point', passGate, 'start-gate-7']);
    await page.getByTestId('start-gate-7').and(page.locator('[aria-checked=true]')).waitFor();
  },
  /** Pro, many learners with long names, enough mistakes for a verdict, and a passed examination. */
  async full(page: Page) {
    await page.goto('/');
    const name = (number: number) => [type('learner-name', LONG_NAME + number), 'save'];
    await follow(page, [
      ...['grade-1', passGate, 'buy pro-done'],
      ...['settings learners', passGate, 'edit-learner-1', ...name(1)],
      ...Array.from({ length: LEARNERS - 1 }, (_, index) => [
        'add-learner',
        ...name(index + 2),
      ]).flat(),
      ...[
        goHome,
        'grade-10 tile-abacus how style-own-soroban start',
        ...missed(10),
        'again',
        ...missed(5),
      ],
      ...[goHome, 'grade-10 tile-mental start-exam start-paper', answerAll(20)],
      ...[goHome, 'grade-1 tile-mental start', answerAll(10)],
    ]);
  },
};

export type Household = keyof typeof MAKERS;

const made = new Map<Household, [name: string, bytes: Uint8Array][]>();

/** Leaves the app for a plain file of its origin, since a running app locks its files. */
async function closeApp(page: Page) {
  await page.goto('/manifest.json');
  await page.evaluate(() => navigator.locks.request('abacus-practice-files', () => {}));
  return page.evaluateHandle(async () =>
    (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite', { create: true }),
  );
}

async function make(household: Household, browser: Browser) {
  const page = await browser.newPage();
  await page.clock.install();
  await MAKERS[household](page);
  const files = await (
    await closeApp(page)
  ).evaluate((folder) =>
    Array.fromAsync(folder, async ([name, file]) => [
      name,
      new Uint8Array(await (await file.getFile()).arrayBuffer()),
    ]),
  );
  await page.close();
  return files;
}

/** Closes the app, and puts the household's records in place of whatever it had stored. */
export async function install(page: Page, household: Household) {
  if (!made.has(household)) made.set(household, await make(household, page.context().browser()));
  await (
    await closeApp(page)
  ).evaluate(async (folder, files) => {
    for (const name of await Array.fromAsync(folder.keys())) await folder.removeEntry(name);
    for (const [name, bytes] of files) {
      const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await stream.write(bytes);
      await stream.close();
    }
  }, made.get(household));
}
