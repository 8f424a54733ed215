import { expect, test } from '@playwright/test';

import { watchFlash } from './support/flash';
import { setForeground } from './support/foreground';
import { enter, playSession, readProblem, shown } from './support/play';
import { pdfPages, printOut, SIZES } from './support/print';
import { passGate } from './support/pro';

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
