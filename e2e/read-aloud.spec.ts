import { expect, test, type Page } from '@playwright/test';

import { totalOfCalls } from '../test/total-of-calls';
import { setForeground } from './support/foreground';
import { checkAndGoOn, enter, playSession, shown } from './support/play';

const SESSION = '/session?grade=10&mode=mitori&style=read-aloud';
const REMOTE = ['en-US', 'ja-JP'].map((lang) => ({ lang, localService: false, default: true }));
const LOCAL = ['en-GB', 'ja-JP'].map((lang) => ({ lang, localService: true, default: false }));

/** A headless browser has no voices. These speak each line until the test calls `finishLine`. */
async function installVoices(page: Page, voices: object[]) {
  await page.addInitScript((voices) => {
    const speech = {
      lines: [],
      current: undefined,
      getVoices: () => voices,
      speak(utterance) {
        speech.lines.push({ text: utterance.text, rate: utterance.rate, ...utterance.voice });
        speech.current = utterance;
      },
      cancel() {
        speech.current?.onerror({ error: 'interrupted' });
        speech.current = undefined;
      },
    };
    Object.defineProperty(window, 'speechSynthesis', { value: speech });
    window.SpeechSynthesisUtterance = class {
      constructor(text) {
        this.text = text;
      }
    };
  }, voices);
}

const spoken = (page: Page) => page.evaluate(() => speechSynthesis.lines);
const lineBegun = (page: Page) => page.waitForFunction(() => speechSynthesis.current);
const isSpeaking = (page: Page) => page.evaluate(() => Boolean(speechSynthesis.current));

async function finishLine(page: Page): Promise<string> {
  await lineBegun(page);
  return page.evaluate(() => {
    const { text, onend } = speechSynthesis.current;
    speechSynthesis.current = undefined;
    onend();
    return text;
  });
}

async function choose(page: Page, ...handles: string[]) {
  await page.goto('/select?discipline=abacus');
  for (const handle of ['how', 'style-read-aloud', ...handles]) await shown(page, handle).tap();
}

test('a session is worked by ear alone, and never read by a remote voice', async ({ page }) => {
  await installVoices(page, [...REMOTE, ...LOCAL]);
  await choose(page, 'pace-fast', 'start');
  for (let problem = 0; problem < 10; problem++) {
    const lines = [];
    while (!lines.at(-1)?.endsWith('That is all.')) lines.push(await finishLine(page));
    await expect(shown(page, 'term')).toHaveCount(0);
    await enter(page, totalOfCalls(lines));
    await checkAndGoOn(page);
  }
  await expect(shown(page, 'score')).toHaveText('10 / 10');
  for (const line of await spoken(page)) expect(line).toMatchObject({ ...LOCAL[0], rate: 1.25 });
});

test('a term waits for the last, and the reading stops in the background and on quitting', async ({
  page,
}) => {
  await installVoices(page, [...REMOTE, ...LOCAL]);
  await choose(page, 'pace-fast', 'read-in-ja', 'start');
  await lineBegun(page);
  await page.waitForTimeout(1000);
  const [first, ...later] = await spoken(page);
  expect(first).toMatchObject({
    ...LOCAL[1],
    text: expect.stringMatching(/^願いましては.+円なり$/),
  });
  expect(later).toEqual([]);

  await setForeground(page, false);
  expect(await isSpeaking(page)).toBe(false);
  await setForeground(page, true);
  await shown(page, 'hear-again').tap();
  await lineBegun(page);
  expect(await spoken(page)).toEqual([first, first]);

  await shown(page, 'quit').tap();
  await shown(page, 'quit-confirm').tap();
  await expect.poll(() => isSpeaking(page)).toBe(false);
});

test('with only remote voices it says so, stays silent and writes the list', async ({ page }) => {
  await installVoices(page, REMOTE);
  await choose(page);
  await expect(shown(page, 'no-voice')).toContainText('no English voice');
  await page.goto(SESSION);
  await expect(shown(page, 'no-voice')).toBeVisible();
  await playSession(page, { count: 1 });
  expect(await spoken(page)).toEqual([]);
});
