import { expect, test } from '@playwright/test';

import { readBeads, setBeads, tapBead } from './support/beads';
import { checkAndGoOn, playSession, readProblem, shown, startSession } from './support/play';
import { solve } from '../test/solve';

/** Taps whichever bead has an arrow until the guide says that it is done. */
async function followArrows(page) {
  const advice = shown(page, 'advice');
  while (!(await advice.textContent()).includes('All done')) {
    const cue = shown(page, /^cue-/).first();
    const before = await page.evaluateHandle(
      () => document.body.innerText + document.querySelector('[data-testid^=cue-]')?.dataset.testid,
    );
    const [, rod, bead] = (await cue.getAttribute('data-testid')).split('-');
    await tapBead(page, rod, bead);
    await page.waitForFunction(
      (old) =>
        document.body.innerText + document.querySelector('[data-testid^=cue-]')?.dataset.testid !==
        old,
      before,
    );
  }
}

async function stepUntil(page, words: string) {
  await expect(async () => {
    await shown(page, 'step-forward').tap();
    expect(await shown(page, 'advice').textContent()).toContain(words);
  }).toPass({ intervals: [0] });
}

/** Works the list with each rod going round by itself, and returns the totals that the beads showed. */
async function dropEveryCarry(page, terms: number[]) {
  let [tens, ones] = [0, 0];
  const totals = [];
  for (const term of terms) {
    [tens, ones] = [(tens + Math.trunc(term / 10) + 10) % 10, (ones + (term % 10) + 10) % 10];
    totals.push(tens * 10 + ones);
    await setBeads(page, totals.at(-1));
  }
  return totals;
}

test.beforeEach(({ page }) => page.goto('/'));

test('the review shows the child’s totals, and switches between their moves, the teacher’s and a new try', async ({
  page,
}) => {
  await startSession(page, 8, 'mitori');
  let { lines, answer } = await readProblem(page);
  // A subtraction, or two terms that are nearly alike, would spoil the story.
  while (
    lines.some((line) => line.startsWith('−')) ||
    lines[2][0] === lines[3][0] ||
    lines[2][1] === lines[3][1] ||
    /0/.test(lines.join())
  ) {
    await page.goto('/session?kind=graded&grade=8&mode=mitori&style=plain');
    ({ lines, answer } = await readProblem(page));
  }
  const kept = lines.filter((_, index) => index !== 2);
  const totals = [1, 2, 3, 4].map((count) => solve(kept.slice(0, count)));
  for (const total of totals) await setBeads(page, total);
  await shown(page, 'check').tap();

  const shouldBe = solve(lines.slice(0, 3));
  await expect(shown(page, /^slip-at-/)).toHaveText([lines[2]]);
  await expect(shown(page, 'own-total')).toHaveText([0, 1, 1, 2, 3].map((at) => `${totals[at]}`));
  await expect(shown(page, 'should-be')).toHaveText(`${shouldBe}`);
  await expect(shown(page, 'advice')).toContainText(`${totals[1]} + ${lines[2]}`);
  await expect(shown(page, 'companion-cat-thinking')).toBeVisible();

  await shown(page, 'my-moves').tap();
  await stepUntil(page, `The beads say ${totals[2]}.`);
  await expect.poll(() => readBeads(page)).toBe(totals[2]);

  await shown(page, 'show-me').tap();
  await stepUntil(page, 'That makes');
  await expect.poll(() => readBeads(page)).toBe(answer);
  await shown(page, 'step-back').tap();
  await expect.poll(() => readBeads(page)).not.toBe(answer);

  await shown(page, 'try-again').tap();
  await expect.poll(() => readBeads(page)).toBe(totals[1]);
  await setBeads(page, shouldBe);
  await expect(shown(page, 'advice')).toHaveText(`Yes! That makes ${shouldBe}.`);
  await expect(shown(page, 'companion-cat-pleased')).toBeVisible();

  await shown(page, 'my-beads').tap();
  await expect.poll(() => readBeads(page)).toBe(totals[3]);
  await expect(shown(page, 'your-answer')).toHaveText(`${totals[3]}`);
  await expect(shown(page, /^correct-digit-/).first()).toBeVisible();
});

test('guided practice points out a wrong move, undoes it, and leads to a right answer', async ({
  page,
}) => {
  await startSession(page, 10, 'mitori', 'guided');
  await tapBead(page, 5, 1);
  await expect(shown(page, 'advice')).toContainText('Not that bead');
  await shown(page, 'undo-move').tap();
  await expect(shown(page, 'undo-move')).toHaveCount(0);
  await followArrows(page);
  expect(await readBeads(page)).toBe((await readProblem(page)).answer);
  await checkAndGoOn(page);
});

test('a child who drops every carry is offered its drill, and Progress says so', async ({
  page,
}) => {
  await startSession(page, 8, 'mitori');
  for (let count = 0; count < 5; count++) {
    const { lines, answer } = await readProblem(page);
    const totals = await dropEveryCarry(
      page,
      lines.map((line) => solve([line])),
    );
    // Clear beads are no answer.
    const given = totals.at(-1) || 900;
    await setBeads(page, given);
    await checkAndGoOn(page, { review: given !== answer });
  }
  await playSession(page, { count: 5 });
  await expect(shown(page, 'suggested-drill')).toContainText('Friends of ten');
  await page.goto('/progress');
  await expect(shown(page, 'technique-ten')).toContainText('Needs work');
});
