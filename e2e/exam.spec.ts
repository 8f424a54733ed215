import { expect, test } from '@playwright/test';

import { setBeads } from './support/beads';
import { watchFlash } from './support/flash';
import { setForeground } from './support/foreground';
import { checkAndGoOn, enter, playSession, readProblem, shown } from './support/play';
import { pdfPages, printOut, SIZES } from './support/print';
import { buyPro, passGate } from './support/pro';
import { answerAll, follow } from './support/steps';

async function startExam(page, grade, tile) {
  await page.clock.install();
  await page.goto('/');
  for (const handle of [`grade-${grade}`, `tile-${tile}`, 'start-exam', 'start-paper'])
    await shown(page, handle).tap();
}

test('an abacus examination survives a skip, an interruption and a time-out', async ({ page }) => {
  await startExam(page, 9, 'abacus');
  await expect(shown(page, 'time-left')).toHaveText(/^(7:00|6:\d\d)$/);
  await playSession(page, { count: 2, wrong: [2], isExam: true });
  await shown(page, 'skip').tap();
  await expect(shown(page, 'counter')).toHaveText('4/15');
  await enter(page, (await readProblem(page)).answer);

  await setForeground(page, false);
  await page.clock.fastForward('04:30');
  await setForeground(page, true);
  await expect(shown(page, 'time-left')).toHaveText(/^[12]:\d\d$/);
  await page.clock.fastForward('07:00');

  await shown(page, 'start-paper').tap();
  await expect(shown(page, 'score')).toHaveCount(0);
  await playSession(page, { count: 1, isExam: true });
  await page.clock.fastForward('07:00');
  await expect(shown(page, 'score')).toHaveText(['2 / 15', '1 / 15']);
  await expect(shown(page, /^line-/)).toHaveCount(30);
  await expect(shown(page, 'pass-mark')).toHaveCount(0);

  await shown(page, 'line-wrong').first().tap();
  await expect(shown(page, 'correct-digit-0')).toBeVisible();
  await shown(page, 'next').tap();
  await shown(page, 'retry').first().tap();
  await expect(shown(page, 'counter')).toHaveText('1/13');
});

test('a passed mental examination earns a certificate and is listed in Progress', async ({
  page,
}) => {
  await startExam(page, 10, 'mental');
  const skipped = await readProblem(page);
  await shown(page, 'skip').tap();
  await expect(shown(page, 'counter')).toHaveText('2/20');
  await playSession(page, { count: 19, wrong: [3], isExam: true });
  expect(await readProblem(page)).toEqual(skipped);
  await shown(page, 'skip').tap();
  await shown(page, 'hand-in').tap();

  await expect(shown(page, 'score')).toHaveText('18 / 20');
  await expect(shown(page, 'pass-mark')).toBeVisible();
  await expect(shown(page, 'certificate')).toBeVisible();
  await shown(page, 'home').tap();
  await shown(page, 'tile-progress').tap();
  await shown(page, 'certificate').tap();
  await passGate(page);
  for (const [paper, size] of Object.entries(SIZES)) {
    await shown(page, `paper-${paper}`).tap();
    const certificate = await printOut(page);
    await expect(certificate.getByRole('main')).toContainText(/Grade 10 · Mental.*not official/s);
    expect(await pdfPages(certificate)).toEqual([size]);
    await certificate.close();
  }
});

test('a reload in mid-examination loses no answer', async ({ page }) => {
  await startExam(page, 10, 'mental');
  await playSession(page, { count: 3, wrong: [3], isExam: true });
  await page.goto('/progress');
  await expect(shown(page, 'today-problems')).toHaveText('3');
  await expect(shown(page, 'today-accuracy')).toContainText('67');
});

test('a flash examination keeps a typed answer when its ten seconds run out', async ({ page }) => {
  await startExam(page, 10, 'flash');
  const terms = await watchFlash(page);
  await shown(page, 'answer-input').fill(String(terms.reduce((total, term) => total + term)));
  while ((await shown(page, 'score').count()) === 0) await page.clock.runFor(9000);
  await expect(shown(page, 'score')).toHaveText('1 / 15');
  await expect(shown(page, 'line-wrong')).toHaveCount(14);
});

test('a Nissho grade 1 paper is worked in any order, sideways too, and scored in points', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await page.goto('/');
  await buyPro(page);
  await follow(page, ['grade-1 tile-abacus start-exam syllabus-nissho']);
  await expect(shown(page, 'syllabus-nissho')).toBeChecked();
  await shown(page, 'start-paper').tap();
  await shown(page, 'tab-mul').tap();
  await expect(shown(page, 'rounding')).toHaveText('to 3 places');
  await enter(page, 0.5);
  await checkAndGoOn(page);
  await shown(page, 'strip-21').tap();
  await expect(shown(page, 'rounding')).toHaveText('to a whole yen');
  await playSession(page, { count: 1, wrong: [1], isExam: true });
  await shown(page, 'strip-11').tap();
  await expect(shown(page, 'answer-input')).toHaveValue('0.5');
  await shown(page, 'answer-input').fill(String((await readProblem(page)).answer));

  await page.setViewportSize({ width: 568, height: 320 });
  await follow(page, ['unfold-strip strip-3']);
  await expect(shown(page, 'term')).toHaveCount(10);
  for (const part of [...(await shown(page, 'term').all()), shown(page, 'abacus')])
    await expect(part).toBeInViewport({ ratio: 0.99 });
  await setBeads(page, 5_000_000_001);
  await shown(page, 'keys').tap();
  await expect(shown(page, 'rod-9')).toHaveAttribute('aria-valuenow', '5');
  await playSession(page, { count: 1, isExam: true });

  await follow(page, ['unfold-strip finish hand-in']);
  await expect(shown(page, 'score')).toHaveText(['10 / 100', '5 / 100', '0 / 100']);
  await expect(shown(page, 'paper-total')).toContainText('240 of 300 points is a pass15 / 300');
  await expect(shown(page, 'lost-mul')).toContainText(/Wrong: 1−5.*blank: 18−90/);
  await follow(page, ['home tile-mental start-exam']);
  await expect(shown(page, 'syllabus-nissho')).toBeChecked();
});

test('one subject is practised from the cover, and shows the marks that it would earn', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('/');
  await follow(page, ['grade-10 tile-mental start-exam practise-mental_mitori', answerAll(10)]);
  await expect(shown(page, 'projected-marks')).toHaveText('18 / 20');
});
