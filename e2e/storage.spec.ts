import { expect, test, type Page } from '@playwright/test';

import { enter, playSession, readProblem, shown, startSession } from './support/play';
import { readRecordsFile, writeRecordsFile } from './support/records-file';

async function expectToday(page: Page, problems: number) {
  await shown(page, 'tile-progress').tap();
  await expect(shown(page, 'today-problems')).toHaveText(String(problems));
}

async function practise(page: Page, count: number) {
  await page.goto('/');
  await startSession(page, 10, 'mental_mitori');
  await playSession(page, { count });
}

test('a reload at the moment of the mark loses no answer', async ({ page }) => {
  await practise(page, 1);
  await enter(page, (await readProblem(page)).answer + 1);
  await shown(page, 'check').tap();
  await shown(page, 'your-answer').waitFor();
  await page.reload();
  await expect(shown(page, 'counter')).toHaveText('1/10');

  await page.goto('/');
  await expectToday(page, 2);
  await expect(shown(page, 'today-accuracy')).toHaveText('50%');
  await expect(shown(page, 'recent-session')).toHaveCount(1);
});

test('a reload waits for a database that is still busy for the last page', async ({ page }) => {
  await practise(page, 1);
  await page.workers()[0].evaluate(() => {
    setTimeout(() => {
      for (const end = Date.now() + 10_000; Date.now() < end;);
    });
  });
  await page.goto('/');
  await expectToday(page, 1);
});

test('a first launch that was cut off while it made its files is finished', async ({ page }) => {
  await page.goto('/metadata.json');
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle('expo-sqlite', { create: true });
    await folder.getFileHandle('the-only-one', { create: true });
  });
  await practise(page, 1);
  await page.goto('/');
  await expectToday(page, 1);
});

test('a second tab says that the app is open elsewhere, and goes on when it closes', async ({
  page,
  context,
}) => {
  await practise(page, 1);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Open somewhere else')).toBeVisible();
  await page.close();
  await expectToday(second, 1);
});

test('a damaged file is left as it is, even when the parent begins new records', async ({
  page,
}) => {
  await page.goto('/');
  await shown(page, 'tile-abacus').waitFor();
  const damaged = (await readRecordsFile(page)).fill('junk', 0, 100);
  await writeRecordsFile(page, damaged);

  await page.goto('/');
  await expect(page.getByText('The records cannot be read')).toBeVisible();
  await shown(page, 'start-afresh').tap();
  await shown(page, 'confirm-word').fill('delete');
  await shown(page, 'confirm').tap();
  await expectToday(page, 0);
  expect((await readRecordsFile(page)).equals(damaged)).toBe(true);
});

test('the browser is asked to keep the records', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window['wasAskedToPersist'] = true);
  });
  await page.goto('/');
  await shown(page, 'tile-abacus').waitFor();
  expect(await page.evaluate('window.wasAskedToPersist')).toBe(true);
});

test('a page that is not on https says what to do', async ({ page, baseURL }) => {
  // Only localhost is trusted without https, so the same server answers under another name.
  await page.route('**/*', async (route) => {
    const url = baseURL + new URL(route.request().url()).pathname;
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await page.goto('http://abacus.test/');
  await expect(page.getByText('an https address')).toBeVisible();
});
