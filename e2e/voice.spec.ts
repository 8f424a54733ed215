import { expect } from '@playwright/test';

import { totalOfCalls } from '../test/total-of-calls';
import { checkAndGoOn, enter, shown } from './support/play';
import { spokenLines, testWithVoice as test } from './support/voice';

async function hearAList(page, language: string) {
  await page.goto('/select?discipline=abacus');
  // eSpeak NG lists some 13,000 voices, which takes far longer than any device's list.
  await page.waitForFunction(() => speechSynthesis.getVoices().length > 0);
  for (const handle of ['how', 'style-read-aloud', 'pace-fast', `read-in-${language}`, 'start'])
    await shown(page, handle).tap();
  await expect(shown(page, 'reading-status')).toHaveText('That is all');
  const lines = await spokenLines(page);
  for (const line of lines) {
    expect(line).toMatchObject({ lang: expect.stringMatching(`^${language}`), isLocal: true });
  }
  return lines.map(({ text }) => text);
}

test('a real voice reads a list in English, and what it says adds up', async ({ page }) => {
  await enter(page, totalOfCalls(await hearAList(page, 'en')));
  await checkAndGoOn(page);
  await expect(shown(page, 'counter')).toHaveText('2/10');
});

test('a real voice reads a list in Japanese, from the opening call to the close', async ({
  page,
}) => {
  expect((await hearAList(page, 'ja')).join('')).toMatch(/^願いましては(.+円なり)+.+円では$/);
});
