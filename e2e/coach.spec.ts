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

test.beforeEach(({ page }) => page.goto('/'));

test('the review names a skipped term, and Show me plays from it to the answer', async ({
  page,
}) => {
  await startSession(page, 8, 'mitori');
  let { lines, answer } = await readProblem(page);
  // Two equal terms, or a total below zero, would spoil the story.
  while (lines.some((line) => line.startsWith('−')) || new Set(lines).size < lines.length) {
    await playSession(page, { count: 1 });
    ({ lines, answer } = await readProblem(page));
  }
  const kept = lines.filter((_, index) => index !== 2);
  for (const count of [1, 2, 3, 4]) await setBeads(page, solve(kept.slice(0, count)));
  await shown(page, 'check').tap();
  const rightUpTo = solve(lines.slice(0, 2));
  await expect(shown(page, 'slip-at-3')).toHaveText(`+ ${lines[2]}`);
  // A tablet on its side keeps the list in its column.
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(shown(page, 'slip-at-3')).toHaveText(lines[2]);
  await expect(shown(page, 'advice')).toHaveText(
    `You were right up to ${rightUpTo}.${lines[2]} was left out.`,
  );

  await shown(page, 'show-me').tap();
  await shown(page, 'play-pause').tap();
  await shown(page, 'step-forward').tap();
  await expect.poll(() => readBeads(page)).not.toBe(rightUpTo);
  while (!(await shown(page, 'advice').textContent()).includes('That makes'))
    await shown(page, 'step-forward').tap();
  await expect.poll(() => readBeads(page)).toBe(answer);
  await shown(page, 'step-back').tap();
  await expect.poll(() => readBeads(page)).not.toBe(answer);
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

for (const lesson of ['mul', 'div']) {
  test(`the ${lesson} lesson is open from the start, and leads to guided practice`, async ({
    page,
  }) => {
    for (const handle of ['tile-tutorial', `lesson-${lesson}`, 'watch', 'next'])
      await shown(page, handle).tap();
    const words = lesson === 'div' ? 'That guess was too big' : '7 × 3 = 21';
    await expect(async () => {
      await shown(page, 'step-forward').tap();
      expect(await shown(page, 'advice').textContent()).toContain(words);
    }).toPass({ intervals: [0] });
    await shown(page, 'next').tap();
    await shown(page, 'check').waitFor();
    await followArrows(page);
    await checkAndGoOn(page);
    await expect(shown(page, 'counter')).toHaveText('2/10');
  });
}

test('a drill counts towards what Progress says of its technique', async ({ page }) => {
  for (const handle of ['tile-abacus', 'drills', 'drill-direct']) await shown(page, handle).tap();
  await playSession(page, { count: 1 });
  await page.goto('/progress');
  await expect(shown(page, 'technique-report')).toContainText('too little work');
  await page.goto('/session?kind=drill&technique=direct');
  await playSession(page, { count: 4 });
  await page.goto('/progress');
  await expect(shown(page, 'technique-direct')).toContainText('Solid');
  await expect(shown(page, 'technique-ten')).toContainText('Too little to tell');
});
