// Plays the production build and sets the README's screens side by side.
import { expect, type Page } from '@playwright/test';

import { withBrowser } from '../bench/support/browser';
import { install } from '../bench/support/installs';
import { setBeads } from '../e2e/support/beads';
import { doItem, inHand } from '../e2e/support/course';
import { enter, playSession, readProblem, shown, startSession } from '../e2e/support/play';
import { passGate } from '../e2e/support/pro';
import { follow, goHome, type Step } from '../e2e/support/steps';
import { solve } from '../test/solve';

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1202, height: 844 };
const SHEET = { width: 1640, height: 1736 };

function choose(handle: string): Step[] {
  return [handle, (page) => expect(shown(page, handle)).toBeChecked()];
}

/** A slow child's day is soon over, and leaves a stamp on Home. */
async function finishDay(page: Page): Promise<void> {
  while ((await inHand(page)) !== 'today-done') {
    await page.clock.fastForward('02:50');
    await doItem(page);
  }
}

async function watchUntilPair(page: Page): Promise<void> {
  while (!(await shown(page, 'picture-pairs').count())) await follow(page, ['next']);
}

async function leaveOutThirdTerm(page: Page): Promise<void> {
  await startSession(page, 9, 'mitori');
  await playSession(page, { count: 3 });
  const kept = (await readProblem(page)).lines.toSpliced(2, 1);
  for (const count of kept.keys()) await setBeads(page, Math.abs(solve(kept.slice(0, count + 1))));
}

async function beginPaper(page: Page): Promise<void> {
  await playSession(page, { count: 4, isExam: true });
  await enter(page, (await readProblem(page)).answer);
}

void withBrowser(async (bench) => {
  const images: string[] = [];
  async function shoot(page: Page, steps: Step[], sign: string, size = PHONE): Promise<void> {
    await page.setViewportSize(size);
    await follow(page, steps);
    await shown(page, sign).first().waitFor();
    await page.waitForTimeout(500);
    images.push((await page.screenshot()).toString('base64'));
  }

  const beginner = await bench.newPage();
  await beginner.clock.install();
  await beginner.goto('/');
  await follow(beginner, ['settings starting-point', passGate, ...choose('start-unit-10')]);
  await follow(beginner, [goHome, 'today', finishDay]);
  await shoot(beginner, [goHome], 'day-stamp');
  await shoot(beginner, ['path'], 'path-play');
  await shoot(beginner, ['unit-10', watchUntilPair], 'picture-pairs');
  await shoot(beginner, [goHome, leaveOutThirdTerm, 'check'], 'your-answer');
  await beginner.close();

  const pupil = await install(bench, 'one month');
  await follow(pupil, ['grade-3 tile-abacus start-exam', ...choose('syllabus-nissho')]);
  await shoot(pupil, ['start-paper', beginPaper], 'time-left', TABLET);
  await shoot(pupil, [goHome, 'tile-progress'], 'readiness');

  await pupil.setViewportSize(SHEET);
  await pupil.setContent(`<meta name="viewport" content="width=device-width">
    <body style="display: flex; flex-wrap: wrap; gap: 16px; margin: 16px; background: #D9D2C0">
    ${images.map((image) => `<img style="border-radius: 24px" src="data:image/png;base64,${image}">`).join('')}`);
  await pupil.screenshot({ path: 'docs/screens.png' });
});
