import { expect, test } from '@playwright/test';

import { numberOfWords } from '../test/gate-words';
import { fingerOn, readBeads, setBeads, touch } from './support/beads';
import { readProblem, shown, startSession } from './support/play';
import { follow } from './support/steps';
import { doubleTap, fingerOver, withTimeHeld } from './support/taps';

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
});

test('keys that overlap all count in the order they went down, and so does one key twice', async ({
  page,
}) => {
  await startSession(page, 7, 'mental_mul');
  const four = await fingerOver(shown(page, 'key-4'), 0);
  const six = await fingerOver(shown(page, 'key-6'), 1);
  for (const firstUp of [four, six]) {
    await touch(page, 'Start', four);
    await touch(page, 'Start', four, six);
    await touch(page, 'End', firstUp);
    await touch(page, 'End');
  }
  await doubleTap(shown(page, 'key-7'));
  await shown(page, 'key-8').dblclick();
  await expect(shown(page, 'answer-input')).toHaveValue('46467788');
});

test('beads and Check work while a hand rests and drifts on the glass', async ({ page }) => {
  await startSession(page, 10, 'mitori');
  for (const [index, place] of ['counter', 'quit'].entries()) {
    const landed = await fingerOver(shown(page, place), 0);
    const palm = { ...landed, y: landed.y + 30 };
    const check = await fingerOver(shown(page, 'check'), 1);
    const { x, y } = await fingerOn(page, 3, 1);
    await touch(page, 'Start', landed);
    await touch(page, 'Move', palm);
    for (const finger of [{ id: 1, x, y }, check]) {
      await touch(page, 'Start', palm, finger);
      await touch(page, 'End', finger);
    }
    await expect(shown(page, 'your-answer')).toHaveText(/^1,?000$/);
    await touch(page, 'End');
    await shown(page, 'next').tap();
    await expect(shown(page, 'counter')).toHaveText(`${index + 2}/10`);
  }
});

test('a double tap or a double click on Check, Next or Clear acts once', async ({ page }) => {
  await startSession(page, 10, 'mitori');
  await setBeads(page, (await readProblem(page)).answer + 1);
  await doubleTap(shown(page, 'check'), () => shown(page, 'next').waitFor());
  await expect(shown(page, 'your-answer')).toBeVisible();
  await doubleTap(shown(page, 'next'), () => shown(page, 'check').waitFor());
  await expect(shown(page, 'counter')).toHaveText('2/10');
  await expect(shown(page, 'nudge')).toHaveCount(0);

  await setBeads(page, 27);
  await shown(page, 'clear').dblclick();
  expect(await readBeads(page)).toBe(0);
});

test("a double tap on the gate's Continue buys nothing", async ({ page }) => {
  await shown(page, 'grade-1').tap();
  const number = numberOfWords(await shown(page, 'gate-words').innerText());
  await shown(page, 'gate-input').fill(String(number));
  await doubleTap(shown(page, 'gate-submit'), async () => {
    while (!(await shown(page, 'trial-badge').count())) await page.clock.runFor(1);
  });
  await shown(page, 'plan-monthly').tap();
  await page.goto('/');
  await expect(shown(page, 'lock-1')).toBeVisible();
});

test('a double tap moves no bead that appears beneath it', async ({ page }) => {
  await startSession(page, 10, 'mitori');
  await page.setViewportSize({ width: 568, height: 320 });
  await shown(page, 'quit').tap();
  const { x, y } = await fingerOver(shown(page, 'quit-stay'));
  await doubleTap(shown(page, 'quit-stay'), () => expect(shown(page, 'quit-stay')).toBeHidden());
  expect(await readBeads(page)).toBe(0);

  await page.clock.fastForward(1000);
  await page.touchscreen.tap(x, y);
  expect(await readBeads(page)).not.toBe(0);
});

test("a tap meant for Check as a paper's time runs out leaves the marks open", async ({ page }) => {
  await follow(page, ['tile-mental start-exam start-paper']);
  const check = await fingerOver(shown(page, 'check'));
  await withTimeHeld(page, async () => {
    await page.clock.runFor(1000);
    await touch(page, 'Start', check);
    await page.clock.fastForward('03:00');
    while (!(await shown(page, 'score').count())) await page.clock.runFor(1);
    await touch(page, 'End');
    await page.touchscreen.tap(check.x, check.y);
  });
  await shown(page, 'home').tap({ trial: true });
  await page.touchscreen.tap(check.x, check.y);
  await expect(shown(page, 'tile-abacus')).toBeVisible();
});

test('a finger that scrolls a list presses nothing in it', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await shown(page, 'settings').tap();
  const row = page.getByRole('switch').first();
  const finger = await fingerOver(row);
  await touch(page, 'Start', finger);
  for (const rise of [20, 30, 40]) await touch(page, 'Move', { ...finger, y: finger.y - rise });
  await touch(page, 'End');
  await expect(row).toBeChecked();
});
