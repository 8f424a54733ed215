import { expect, test } from '@playwright/test';
import axe from 'axe-core';
import { readdirSync } from 'node:fs';

import { enter, playSession, shown } from './support/play';
import { passGate } from './support/pro';

const ROUTES = readdirSync('src/app', { recursive: true })
  .filter((file) => /\.tsx$/.test(file) && !/^[_+]/.test(file))
  .map(
    (file) =>
      new RegExp(`^/${file.replace(/\/?index\.tsx$|\.tsx$/, '').replace(/\[\w+\]/, '[^/]+')}$`),
  );

/** Taps its way through every screen. `look` is called on each. */
async function walk(page, look) {
  const tap = async (...handles) => {
    for (const handle of handles) await shown(page, handle).first().tap();
  };
  const visit = async (...handles) => {
    const last = handles.pop();
    await tap(...handles);
    await shown(page, last).first().waitFor();
    await look();
  };
  const visitGated = async (handle, sign) => {
    await tap(handle);
    await passGate(page);
    await visit(sign);
  };
  const quit = () => tap('quit', 'quit-confirm');

  await visit('tile-abacus');
  await visit('tile-progress', 'today-problems');
  await visit('back', 'tile-free-play', 'readout');
  await visit('back', 'tile-tutorial', 'step-1');
  await visit('step-1', 'check', 'hint');
  await visit('back', 'lesson-div', 'watch', 'step-forward');
  await visit('back', 'back', 'tile-abacus', 'how', 'style-read-aloud', 'pace-slow');
  await visit('drills', 'drill-five');
  await visit('back', 'how', 'style-guided', 'start', 'advice');
  await enter(page, 999);
  await visit('check', 'your-answer');
  await visit('quit', 'quit-confirm');
  await visit('quit-confirm', 'back', 'tile-flash', 'flash-plus', 'dan-1');
  await visit('back', 'start', 'flash-stage');
  await visit('key-0', 'check', 'replay');
  await quit();
  await visit('back', 'tile-mental', 'how', 'style-faint', 'start', 'answer-input');
  await quit();
  await visit('start-exam', 'start-paper');
  await visit('start-paper', 'time-left');
  await playSession(page, { count: 14, isExam: true });
  await page.clock.fastForward('03:00');
  await visit('pass-mark');
  await visitGated('certificate', 'print');
  await tap('back', 'retry');
  await playSession(page, { count: 6 });
  await visit('score');
  await visit('home', 'tile-progress', 'chart');
  await visit('recent-session', 'score');
  await visit('back', 'back', 'settings', 'vibration');
  await visit('about', 'back');
  await tap('back');
  await visitGated('worksheets', 'print');
  await tap('back');
  await visitGated('learners', 'add-learner');
  await visit('add-learner', 'learner-name');
  await tap('cancel', 'back');
  await visitGated('reset-records', 'reset-all');
  await visit('reset-all', 'confirm-word');
  await visit('cancel', 'back', 'pro-status', 'gate-words');
  await passGate(page);
  await visit('plan-yearly');
  await visit('buy', 'pro-done');
}

for (const [colorScheme, locale] of [
  ['light', 'en-US'],
  ['dark', 'ja-JP'],
]) {
  test.describe(`${colorScheme}, ${locale}`, () => {
    test.use({ colorScheme, locale });

    test('no screen sends anything, throws, or breaks an axe rule', async ({
      page,
      context,
      baseURL,
    }) => {
      test.slow();
      const files = new Set(
        ['', ...readdirSync('dist', { recursive: true })].map((file) => `${baseURL}/${file}`),
      );
      const faults = new Set();
      const paths = [];
      // Only the build's own files may be asked for, so not even an address can carry data.
      context.on('request', (request) => {
        const isPlain =
          request.method() === 'GET' &&
          files.has(decodeURI(request.url())) &&
          !request.headers().cookie;
        if (!isPlain && !request.url().startsWith('data:'))
          faults.add(`requested ${request.url()}`);
      });
      page.on('websocket', (socket) => faults.add(`opened ${socket.url()}`));
      page.on('pageerror', (error) => faults.add(`threw ${error.message}`));
      await page.addInitScript(axe.source);
      await page.clock.install();
      await page.goto('/');

      await walk(page, async () => {
        const { pathname } = new URL(page.url());
        paths.push(pathname);
        const { violations } = await page.evaluate(() =>
          window.axe.run({ preload: false, resultTypes: ['violations'] }),
        );
        for (const { id, nodes } of violations)
          faults.add(`${pathname} ${id}: ${nodes[0].html.slice(0, 160)}`);
      });

      expect([...faults]).toEqual([]);
      expect(ROUTES.filter((route) => !paths.some((path) => route.test(path)))).toEqual([]);
      await expect(page.locator('html')).toHaveAttribute('lang', locale.slice(0, 2));
    });
  });
}

test('the language follows the switch in Settings, and stays after a restart', async ({ page }) => {
  await page.goto('/settings');
  await shown(page, 'language-ja').tap();
  await shown(page, 'pro-status').tap();
  await expect(shown(page, 'gate-words')).toHaveText(/^[一二三四五六七八九十百]+$/);
  await page.goto('/');
  await expect(shown(page, 'tile-mental')).toHaveText('あんざん');
});
