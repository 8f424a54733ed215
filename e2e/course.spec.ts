import { expect, test } from '@playwright/test';

import { readBeads, tapBead } from './support/beads';
import { countCommits } from './support/commits';
import { answerWrongly, doItem, followHand, inHand } from './support/course';
import { shown } from './support/play';

test('a first day, from one button to a stamp on the path', async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  await shown(page, 'today').tap();
  await shown(page, 'beginner').tap();

  const met = [];
  for (let item = await inHand(page); item !== 'today-done'; item = await inHand(page)) {
    met.push(item);
    await page.clock.fastForward(22_000);
    await doItem(page);
  }
  expect(met.slice(0, 6).map((item) => item.split('-')[2])).toEqual(
    'watch watch guided guided guided alone'.split(' '),
  );
  expect(met).toEqual(expect.arrayContaining(['item-set-alone', 'item-read-alone']));
  await expect(shown(page, 'unit-1').getByTestId('stone-stamp')).toBeVisible();
  await expect(shown(page, 'unit-2')).toHaveAccessibleName(/you are here/);

  await shown(page, 'home').tap();
  await expect(shown(page, 'day-stamp')).toHaveCount(1);
  await shown(page, 'path').tap();
  await expect(shown(page, 'unit-4')).toBeDisabled();
  await expect(shown(page, 'gate-10')).toHaveCount(0);
  await shown(page, 'unit-1').tap();
  expect(await inHand(page)).toBe('item-set-watch');
});

test('a guided sum renders nothing as it goes, and a mistake becomes an example', async ({
  page,
}) => {
  const commits = await countCommits(page);
  await page.goto('/unit?unit=five-add-4');
  await doItem(page);
  await expect(shown(page, 'hear-again')).toBeDisabled();
  await tapBead(page, 2, 'five');
  await shown(page, 'undo-move').tap();
  await shown(page, 'clear').tap({ trial: true });

  const before = await commits();
  await followHand(page);
  await expect(shown(page, 'picture-total')).toBeVisible();
  expect(await commits()).toBe(before);
  await doItem(page);

  await answerWrongly(page);
  const answer = Number(await shown(page, 'correct-answer').textContent());
  await expect(shown(page, 'show-me').getByTestId('pointing-hand')).toBeVisible();
  await shown(page, 'show-me').tap();
  await shown(page, 'next').tap();
  while (!(await shown(page, 'picture-pairs').count())) await shown(page, 'next').tap();
  await expect.poll(() => readBeads(page)).toBe(answer);
});

test('the lesson on dividing shows its hard parts, and leads to guided practice', async ({
  page,
}) => {
  await page.goto('/tutorial');
  await shown(page, 'lesson-div').tap();
  const captions = await page.evaluateHandle(() => {
    const seen = new Set();
    const note = () => seen.add(document.querySelector('[data-testid=advice]')?.textContent);
    new MutationObserver(note).observe(document.body, { subtree: true, characterData: true });
    return seen;
  });
  while ((await inHand(page)) !== 'go-on') await doItem(page);
  expect(await captions.evaluate((seen) => [...seen].join())).toMatch(
    /two rods left.*one rod left.*28 will not come off 6/,
  );
  await shown(page, 'go-on').tap();
  await expect(shown(page, 'item-quotient-guided')).toBeVisible();
});
