import { expect, test, type Page } from '@playwright/test';

import { solve } from '../test/solve';
import { shown } from './support/play';
import { pdfPages, printOut, SIZES } from './support/print';
import { buyPro, passGate } from './support/pro';

/** Each problem on the first page, as its lines. */
function problemsOn(sheet: Page): Promise<string[][]> {
  return sheet
    .locator('.lists > div, .paper tr')
    .evaluateAll((problems) =>
      problems.map((problem) =>
        [...problem.querySelectorAll('p, td:not(:last-child)')].map((line) =>
          line.textContent.replaceAll(',', ''),
        ),
      ),
    );
}

test('a worksheet is a page of problems, a blank back, and a page of right answers', async ({
  page,
}) => {
  await page.goto('/');
  await buyPro(page);
  await shown(page, 'settings').tap();
  await shown(page, 'worksheets').tap();
  await passGate(page);

  // The shortest paper, and the fullest of each layout on the shorter sheet.
  for (const [grade, mode, paper, count] of [
    [10, 'mitori', 'A4', 15],
    [1, 'mitori', 'Letter', 15],
    [1, 'div', 'A4', 15],
    [1, 'mental_mitori', 'Letter', 20],
    [1, 'mental_mul', 'Letter', 20],
  ] as const) {
    await test.step(`grade ${grade} ${mode} on ${paper}`, async () => {
      for (const handle of [`sheet-grade-${grade}`, `sheet-${mode}`, `paper-${paper}`])
        await shown(page, handle).tap();
      const sheet = await printOut(page);
      const problems = await problemsOn(sheet);
      const key = await sheet.locator('.key td:last-child').allTextContents();

      expect(problems).toHaveLength(count);
      expect(key).toEqual(problems.map((lines) => solve(lines).toLocaleString('en-US')));
      await expect(sheet.locator('.lists i, .paper td:last-child')).toHaveText(
        problems.map(() => ''),
      );
      expect(await pdfPages(sheet)).toEqual(Array(3).fill(SIZES[paper]));
      await expect(sheet.locator('section').nth(1)).toBeEmpty();
      await sheet.close();
    });
  }
});
