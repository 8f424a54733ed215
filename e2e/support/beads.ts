import { expect, type Page } from '@playwright/test';

import { tapsBetween } from '../../test/bead-taps';

export interface Finger {
  id: number;
  x: number;
  y: number;
}

const sessions = new WeakMap();

/** Real touch events. A start or move lists every finger that is down; an end lists those lifted. */
export async function touch(
  page: Page,
  phase: 'Start' | 'Move' | 'End' | 'Cancel',
  ...touchPoints: Finger[]
) {
  if (!sessions.has(page)) sessions.set(page, page.context().newCDPSession(page));
  await (
    await sessions.get(page)
  ).send('Input.dispatchTouchEvent', { type: `touch${phase}`, touchPoints });
}

const visible = (page: Page, testId: string | RegExp) =>
  page.getByTestId(testId).filter({ visible: true });

/** A finger on the middle of a bead, once the beads have stopped gliding. */
export async function fingerOn(page: Page, rod: number, bead: number | 'five', id = 0) {
  return visible(page, `bead-${rod}-${bead}`).evaluate((element, id) => {
    element.getAnimations().forEach((animation) => animation.finish());
    const { x, y, width, height } = element.getBoundingClientRect();
    return { id, x: x + width / 2, y: y + height / 2, width, height };
  }, id);
}

export async function tapBead(page: Page, rod: number, bead: number | 'five') {
  const { id, x, y } = await fingerOn(page, rod, bead);
  await touch(page, 'Start', { id, x, y });
  await touch(page, 'End');
}

export async function readBeads(page: Page): Promise<number> {
  await visible(page, 'rod-0').waitFor();
  const digits = await visible(page, /^rod--?\d+$/).evaluateAll((rods) =>
    rods.map((rod) => rod.ariaValueNow + (rod.dataset.testid === 'rod-0' ? '.' : '')),
  );
  return Number(digits.join(''));
}

/** Taps the beads, from the left, until they show the value. */
export async function setBeads(page: Page, value: number) {
  for (const [rod, bead] of tapsBetween(await readBeads(page), value))
    await tapBead(page, rod, bead);
  expect(await readBeads(page)).toBe(value);
}

/** Drags a bead down by that many bead heights, or up if negative, and leaves the finger on it. */
export async function dragBead(page: Page, rod: number, bead: number | 'five', heights: number) {
  const { id, x, y, height } = await fingerOn(page, rod, bead);
  const finger = { id, x, y: y + heights * height };
  await touch(page, 'Start', { id, x, y });
  await touch(page, 'Move', finger);
  return { finger, lift: () => touch(page, 'End') };
}
