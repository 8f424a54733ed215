import { expect, test, type Page } from '@playwright/test';
import initSqlJs from 'sql.js';

import { enter, playSession, readProblem, shown, startSession } from './support/play';
import { LABEL_BYTES, overwrite, readRecordsFile, writeRecordsFile } from './support/records-file';

async function expectToday(page: Page, problems: number) {
  await shown(page, 'tile-progress').tap();
  await expect(shown(page, 'today-problems')).toHaveText(String(problems));
}

async function practise(page: Page, count: number) {
  await page.goto('/');
  await startSession(page, 10, 'mental_mitori');
  await playSession(page, { count });
}

/** Leaves the session, which would otherwise resume, and launches again. */
async function quit(page: Page) {
  await shown(page, 'quit').tap();
  await shown(page, 'quit-confirm').tap();
  await shown(page, /^(start|tile-abacus)$/).waitFor();
  await page.goto('/');
}

test('a reload at the moment of the mark loses no answer', async ({ page }) => {
  await practise(page, 1);
  await enter(page, (await readProblem(page)).answer + 1);
  await shown(page, 'check').tap();
  await shown(page, 'your-answer').waitFor();
  await page.reload();
  await expect(shown(page, 'counter')).toHaveText('2/10');

  await quit(page);
  await expectToday(page, 2);
  await expect(shown(page, 'today-accuracy')).toHaveText('50%');
  await expect(shown(page, 'recent-session')).toHaveCount(1);
});

test('Back after a reload goes on with the records that are open', async ({ page }) => {
  await page.goto('/');
  await shown(page, 'tile-free-play').tap();
  await shown(page, 'rod-0').waitFor();
  await page.reload();
  await shown(page, 'rod-0').waitFor();
  await page.goBack();
  await expectToday(page, 0);
});

test('a reload waits for a database that is still busy for the last page', async ({ page }) => {
  await practise(page, 1);
  await quit(page);
  await shown(page, 'tile-abacus').waitFor();
  await page
    .workers()
    .at(-1)
    .evaluate(() => {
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
  await quit(page);
  await expectToday(page, 1);
});

test('a second tab says that the app is open elsewhere, and goes on when it closes', async ({
  page,
  context,
}) => {
  await practise(page, 1);
  await quit(page);
  await shown(page, 'tile-abacus').waitFor();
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

test('the records are saved from damage, however often it comes', async ({ page }) => {
  await practise(page, 1);
  await quit(page);
  for (let number = 0; number < 4; number++) {
    await overwrite(page, LABEL_BYTES, Array(4096).fill(0), `records-${number}.db`);
    await page.goto('/');
    await shown(page, 'salvage').tap();
    await expect(shown(page, 'saved-answers')).toHaveText('1');
  }
  await shown(page, 'go-on').tap();
  await expectToday(page, 1);

  await overwrite(page, 3, [0], 'file-choice.db');
  await page.goto('/');
  await expectToday(page, 1);
});

test('a damaged label is restored, and the file beneath it kept', async ({ page }) => {
  await practise(page, 1);
  await quit(page);
  const [path, flags, digest] = [3, 514, 520];
  for (const [position, length] of [
    [path, 1],
    [flags, 1],
    [digest, 4],
    [0, LABEL_BYTES],
  ]) {
    await overwrite(page, position, Array(length).fill(0));
    await page.goto('/');
    await expectToday(page, 1);
  }
});

test('answers that are given on a full disk outlive the page', async ({ page, baseURL }) => {
  await practise(page, 1);
  await quit(page);
  // That answer is made to fill its page, so that the next needs another.
  const db = new (await initSqlJs()).Database(await readRecordsFile(page));
  db.run(`update attempts set trace = printf('%3800s', '[]')`);
  await writeRecordsFile(page, db.export());
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  await practise(page, 2);
  await quit(page);
  await expect(shown(page, 'full')).toBeVisible();
  await expectToday(page, 3);
});

test('a chart whose script does not load fails alone, and tries again', async ({ page }) => {
  await page.route('**/chart-*.js', (route) => route.abort());
  await practise(page, 1);
  await quit(page);
  await expectToday(page, 1);
  await expect(shown(page, 'chart').getByTestId('no-chart')).toBeVisible();
  await page.unrouteAll();
  await expect(shown(page, 'chart').locator('svg')).toBeVisible();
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
