import { expect, test } from '@playwright/test';

import { readBeads } from './support/beads';
import { doItem, followHand } from './support/course';
import { readProblem, shown } from './support/play';
import { buyPro } from './support/pro';

test('a list is guided below zero, and an answer without its minus is named', async ({ page }) => {
  await page.goto('/');
  await buyPro(page);
  await page.goto('/unit?unit=below-zero');
  await doItem(page);
  await doItem(page);

  // The guided problems take their cases in turn, so one at most recovers.
  for (const counter of ['3/5', '4/5']) {
    await expect(shown(page, 'counter')).toHaveText(counter);
    const { answer } = await readProblem(page);
    await expect(shown(page, 'key-minus')).toHaveCount(0);
    await followHand(page);
    expect(await readBeads(page)).toBe((answer + 1000) % 1000);
    for (const digit of `${Math.abs(answer)}`) await shown(page, `key-${digit}`).tap();
    await shown(page, 'check').tap();
    if (answer < 0) break;
  }
  await expect(shown(page, 'advice')).toContainText('The minus sign was lost.');
  await expect(shown(page, 'own-totals')).toContainText('Borrow');
});
