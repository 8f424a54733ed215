import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import sirv from 'sirv';

import { readBeads, setBeads } from './support/beads';
import { playSession, shown, startSession } from './support/play';

test.use({ serviceWorkers: 'allow' });

test('the browser finds the app installable', async ({ page }) => {
  await page.goto('/');
  const cdp = await page.context().newCDPSession(page);
  const { installabilityErrors } = await cdp.send('Page.getInstallabilityErrors');
  // A test's browser profile is always a private one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect(JSON.parse((await cdp.send('Page.getAppManifest')).data).display).toBe('standalone');
});

test('an update waits for the session, and Progress works with its server gone', async ({
  page,
}) => {
  let release = 1;
  const files = sirv('dist', { single: true });
  const server = createServer((request, response) => {
    if (request.url !== '/sw.js') return files(request, response);
    response.setHeader('Content-Type', 'text/javascript');
    response.end(`${readFileSync('dist/sw.js')}\n// release ${release}`);
  });
  await new Promise((resolve) => server.listen(0, 'localhost', resolve));
  const origin = `http://localhost:${server.address().port}`;
  await page.goto(origin);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await startSession(page, 10, 'mitori');
  await playSession(page, { count: 1 });
  await setBeads(page, 12);

  release++;
  await page.evaluate(async () => (await navigator.serviceWorker.ready).update().then(() => {}));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await expect(shown(page, 'counter')).toHaveText('2/10');
  expect(await readBeads(page)).toBe(12);

  server.close().closeAllConnections();
  await page.goto(`${origin}/progress`);
  await expect(shown(page, 'today-problems')).toHaveText('1');
  await expect(shown(page, 'chart').locator('svg')).toBeVisible();
});
