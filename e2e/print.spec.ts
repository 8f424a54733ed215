import { expect, test, type Page } from '@playwright/test';

import { solve } from '../test/solve';
import { setForeground } from './support/foreground';
import { shown } from './support/play';
import { pdfPages, printOut, SIZES } from './support/print';
import { buyPro, passGate } from './support/pro';
import { follow } from './support/steps';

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
  for (const [grade, mode, paper, count, syllabus = 'zenshuren'] of [
    [10, 'mitori', 'A4', 15],
    [1, 'mitori', 'Letter', 15],
    [1, 'div', 'A4', 15],
    [1, 'mental_mitori', 'Letter', 20],
    [1, 'mitori', 'Letter', 10, 'nissho'],
    [10, 'mental_mitori', 'Letter', 50, 'nissho'],
    [1, 'mental_mul', 'Letter', 30, 'nissho'],
  ] as const) {
    await test.step(`${syllabus} grade ${grade} ${mode} on ${paper}`, async () => {
      for (const handle of [
        `syllabus-${syllabus}`,
        `sheet-grade-${grade}`,
        `sheet-${mode}`,
        `paper-${paper}`,
      ])
        await shown(page, handle).tap();
      const sheet = await printOut(page);
      const problems = await problemsOn(sheet);
      const key = await sheet.locator('.key td:last-child').allTextContents();

      expect(problems).toHaveLength(count);
      expect(key.map((answer) => answer.replace('¥', '').replace('−', '-'))).toEqual(
        problems.map((lines) => solve(lines).toLocaleString('en-US')),
      );
      await expect(sheet.locator('.lists i, .paper td:last-child')).toHaveText(
        problems.map(() => ''),
      );
      expect(await pdfPages(sheet)).toEqual(Array(3).fill(SIZES[paper]));
      await expect(sheet.locator('section').nth(1)).toBeEmpty();
      await sheet.close();
    });
  }
});

test('a printed paper waits, is timed, and is marked from the typed answers', async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  await follow(page, ['grade-8 tile-abacus start-exam syllabus-nissho']);
  await expect(shown(page, 'syllabus-nissho')).toBeChecked();
  await follow(page, ['on-paper print-paper', passGate, 'paper-Letter']);
  const sheet = await printOut(page);
  const answers = (await problemsOn(sheet)).map(solve);
  expect(answers).toHaveLength(30);
  expect(await pdfPages(sheet)).toEqual(Array(5).fill(SIZES.Letter));
  const tag = await sheet.locator('header span').first().innerText();
  await sheet.close();

  await page.clock.fastForward(2 * 24 * 60 * 60_000);
  await page.goto('/');
  await follow(page, ['tile-abacus start-exam']);
  await expect(shown(page, 'waiting-paper')).toContainText(tag);
  await shown(page, 'start-paper').tap();
  await expect(shown(page, 'time-left')).toHaveText(/^(20:00|19:\d\d)$/);
  await expect(shown(page, /^(term|problem|answer-input)$/)).toHaveCount(0);
  await setForeground(page, false);
  await page.clock.fastForward('12:00');
  await page.reload();
  await expect(shown(page, 'time-left')).toHaveText(/^[67]:\d\d$/);
  await page.clock.fastForward('08:00');
  await expect(shown(page, 'pens-down')).toContainText('Time is up');

  // A slip in the first answer, and the second left blank.
  await shown(page, 'answer-input').pressSequentially(`${answers[0]}7\n\n${answers[2]}\n`);
  await expect(shown(page, 'counter')).toHaveText('4/30');
  await follow(page, ['strip-1 key-erase finish hand-in']);
  await expect(shown(page, 'total-score')).toHaveText('20 / 200');
  await expect(shown(page, 'paper-total')).toContainText('The time ran out');
  await shown(page, 'retry').tap();
  await expect(shown(page, 'counter')).toHaveText('1/28');
  await expect(shown(page, 'abacus')).toBeVisible();
});
