// A child in the course, who reads figures and no words.
import type { Page } from '@playwright/test';

import { solve } from '../../test/solve';
import { readBeads, setBeads, tapBead } from './beads';
import { enter, readProblem, shown } from './play';

const isShown = async (page: Page, handle: string | RegExp) =>
  (await shown(page, handle).count()) > 0;

/** Waits for an item or an ending, and gives its handle. */
export function inHand(page: Page): Promise<string> {
  return shown(page, /^item-|^today-done$|^end-of-unit$|^go-on$|^score$/)
    .first()
    .getAttribute('data-testid')
    .then(String);
}

/** Taps whichever bead the hand is on, until it points at Check or the keys come. */
export async function followHand(page: Page) {
  const pointed = shown(page, /^cue-|^pointing-hand$|^key-point$/).first();
  for (;;) {
    const [, rod, bead] =
      /^cue-(-?\d+)-(.+)/.exec(String(await pointed.getAttribute('data-testid'))) ?? [];
    if (!bead) return;
    await tapBead(page, Number(rod), bead === 'five' ? bead : Number(bead));
    await shown(page, `cue-${rod}-${bead}`)
      .waitFor({ state: 'hidden', timeout: 300 })
      .catch(() => {});
  }
}

export async function rightAnswer(page: Page): Promise<number> {
  const [, task] = (await inHand(page)).split('-');
  if (task === 'read') return readBeads(page);
  if (task === 'set') return Number(await shown(page, 'target').textContent());
  if (task !== 'pair') return (await readProblem(page)).answer;
  const [part, whole] = (await shown(page, 'problem').textContent())?.match(/\d+/g) ?? [];
  return Number(whole) - Number(part);
}

export async function giveAnswer(page: Page, answer: number) {
  if (await isShown(page, /^choice-/)) return shown(page, `choice-${answer}`).tap();
  await enter(page, answer);
  await shown(page, 'check').tap();
}

export async function answerWrongly(page: Page) {
  const right = await rightAnswer(page);
  const choices = (await shown(page, /^choice-/).allTextContents()).map(Number);
  await giveAnswer(page, choices.find((choice) => choice !== right) ?? right + 1);
  await shown(page, 'correct-answer').waitFor();
}

/** What tells one item from the next. */
const placeOf = (page: Page) =>
  shown(page, /^(item-|counter$)/).evaluateAll((parts) =>
    parts.map(({ dataset, ariaLabel }) => ariaLabel ?? dataset.testid).join(),
  );

/** Watches the item in hand to its end, or does it properly, and waits for it to go. */
export async function doItem(page: Page) {
  const [, task, help] = (await inHand(page)).split('-');
  const place = await placeOf(page);
  if (help === 'alone' && task === 'list' && (await isShown(page, 'abacus'))) {
    const { lines } = await readProblem(page);
    for (const end of lines.keys()) await setBeads(page, solve(lines.slice(0, end + 1)));
  }
  if (help !== 'watch') await giveAnswer(page, await rightAnswer(page));
  while ((await placeOf(page)) === place) {
    if (help === 'watch')
      await shown(page, 'next').evaluateAll(([next]: HTMLElement[]) => next?.click());
    await page.waitForTimeout(40);
  }
}
