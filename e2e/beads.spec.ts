import { expect, test, type Page } from '@playwright/test';

import { dragBead, fingerOn, readBeads, setBeads, tapBead, touch } from './support/beads';
import { countCommits } from './support/commits';
import { shown } from './support/play';

test.use({ viewport: { width: 1024, height: 720 } });
test.beforeEach(({ page }) => page.goto('/free-play'));

/** How far each bead of a rod stands from its twin on the leftmost rod, in bead heights. */
async function offsetsOf(page: Page, rod: number): Promise<number[]> {
  const offsets = [];
  for (const bead of ['five', 1, 2, 3, 4] as const) {
    const [own, twin] = await Promise.all([fingerOn(page, rod, bead), fingerOn(page, 12, bead)]);
    offsets.push(Math.round(((own.y - twin.y) / own.height) * 100) / 100 + 0);
  }
  return offsets;
}

const AT_ZERO = [0, 0, 0, 0, 0];
/** In bead heights, wherever the abacus has no height to spare. */
const TRAVEL = 0.64;

test('half flicks, cancelled touches and stray fingers leave nothing stuck', async ({ page }) => {
  await test.step('a half flick follows the finger, then goes all the way', async () => {
    const { lift } = await dragBead(page, 0, 2, -0.3);
    await expect.poll(() => offsetsOf(page, 0)).toEqual([0, -0.3, -0.3, 0, 0]);
    expect(await readBeads(page)).toBe(0);
    await lift();
    expect(await offsetsOf(page, 0)).toEqual([0, -TRAVEL, -TRAVEL, 0, 0]);
  });

  await test.step('a cancelled touch falls back', async () => {
    await dragBead(page, 1, 4, -0.3);
    await expect.poll(() => offsetsOf(page, 1)).not.toEqual(AT_ZERO);
    await touch(page, 'Cancel');
    await expect.poll(() => offsetsOf(page, 1)).toEqual(AT_ZERO);
  });

  await test.step('a second finger is dragged across the rods and off the frame', async () => {
    const stray = await fingerOn(page, 6, 1, 1);
    const { finger } = await dragBead(page, 2, 3, -1);
    await touch(page, 'Start', finger, stray);
    await touch(page, 'Move', finger, { ...stray, x: finger.x });
    await touch(page, 'End', finger);
    await touch(page, 'Move', { ...stray, x: 1023 });
    await touch(page, 'End');
    expect(await offsetsOf(page, 6)).toEqual(AT_ZERO);
    expect(await readBeads(page)).toBe(302);
  });

  await test.step('a rotation in mid-touch lets go of the bead', async () => {
    const { finger, lift } = await dragBead(page, 3, 1, -0.3);
    await page.setViewportSize({ width: 768, height: 1024 });
    await expect.poll(async () => (await fingerOn(page, 0, 1)).x).toBeLessThan(768);
    await touch(page, 'Move', { ...finger, y: finger.y - 100 });
    await lift();
    expect(await offsetsOf(page, 3)).toEqual(AT_ZERO);
    expect(await readBeads(page)).toBe(302);
  });

  await setBeads(page, 7_654_321);
});

test('a pinch sets a digit without zooming or scrolling the page', async ({ page }) => {
  const [index, thumb] = [await fingerOn(page, 4, 'five', 0), await fingerOn(page, 4, 3, 1)];
  await touch(page, 'Start', index, thumb);
  await touch(page, 'Move', { ...index, y: index.y + 30 }, { ...thumb, y: thumb.y - 30 });
  await touch(page, 'End');
  expect(await readBeads(page)).toBe(80_000);

  const [up, down] = [await fingerOn(page, 4, 'five', 0), await fingerOn(page, 4, 1, 1)];
  await touch(page, 'Start', up, down);
  for (const apart of [30, 60, 120])
    await touch(page, 'Move', { ...up, y: up.y - apart }, { ...down, y: down.y + apart });
  await touch(page, 'End');
  expect(await readBeads(page)).toBe(0);
  expect(await page.evaluate(() => [visualViewport.scale, scrollY])).toEqual([1, 0]);
});

test('a hand on the frame moves nothing, and the other hand works', async ({ page }) => {
  const { x } = await shown(page, 'abacus').boundingBox();
  const holding = { ...(await fingerOn(page, 12, 2, 1)), x: x + 8 };
  const finger = await fingerOn(page, 0, 3);
  await touch(page, 'Start', holding);
  await touch(page, 'Start', holding, finger);
  await touch(page, 'End', finger);
  await touch(page, 'Move', { ...holding, x: x + 50, y: holding.y - 60 });
  await touch(page, 'End');
  expect(await readBeads(page)).toBe(3);
});

test('a bead changes its wood as it commits, with the finger still on it', async ({ page }) => {
  const woodOf = (bead: string) =>
    shown(page, `bead-${bead}`).evaluate((element) => getComputedStyle(element).backgroundPosition);
  const resting = await woodOf('1-1');
  await dragBead(page, 0, 2, -0.4);
  await expect.poll(() => woodOf('0-1')).not.toBe(resting);
  expect([await woodOf('0-2'), await woodOf('0-3')]).toEqual([await woodOf('0-1'), resting]);
});

test('the abacus takes the room that is left, and asks for a turn if that is narrow', async ({
  page,
}) => {
  const heightOf = async (testId: string) => (await shown(page, testId).boundingBox()).height;
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(shown(page, 'turn-tip')).toBeVisible();

  await page.goto('/session?grade=10&mode=mul&style=guided');
  await expect.poll(() => heightOf('abacus')).toBeGreaterThan(400);
  await expect(shown(page, 'turn-tip')).toHaveCount(0);
  await test.step('the hand reaches in without widening the page', async () => {
    await expect(page.getByTestId(/^hand-/)).toBeAttached();
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(390);
  });

  await page.setViewportSize({ width: 568, height: 320 });
  await page.goto('/session?grade=10&mode=mental_mitori&style=faint');
  await expect.poll(() => heightOf('abacus')).toBeGreaterThan(320 / 2);
});

test('a guided move brings new words and a new hand with no React commit', async ({ page }) => {
  const commits = await countCommits(page);
  await page.goto('/session?grade=7&mode=mitori&style=guided');
  const guidance = async () => ({
    cue: await shown(page, /^cue-/).first().getAttribute('data-testid'),
    words: await shown(page, 'advice').textContent(),
  });
  async function followTheHand() {
    const given = await guidance();
    const [, rod, bead] = given.cue.split('-');
    await tapBead(page, rod, bead);
    await expect.poll(guidance).not.toEqual(given);
  }
  await followTheHand();
  const before = await commits();
  expect(before).toBeGreaterThan(0);
  for (let move = 0; move < 3; move++) await followTheHand();
  expect(await commits()).toBe(before);
});

test('a button answers straight after a fast flick', async ({ page }) => {
  const finger = await fingerOn(page, 0, 4);
  await touch(page, 'Start', finger);
  await Promise.all([30, 60].map((up) => touch(page, 'Move', { ...finger, y: finger.y - up })));
  await touch(page, 'End');
  await shown(page, 'clear').tap();
  await expect(shown(page, 'clear')).toHaveText('Undo');
});

test('a mouse and a keyboard work the beads', async ({ page }) => {
  const [five, third] = [await fingerOn(page, 0, 'five'), await fingerOn(page, 1, 3)];
  await page.mouse.click(five.x, five.y);
  await page.mouse.move(third.x, third.y);
  await page.mouse.down();
  await page.mouse.move(third.x, 2, { steps: 4 });
  await page.mouse.up();
  await page.mouse.move(third.x, third.y + 100);
  expect(await readBeads(page)).toBe(35);

  await page.getByRole('slider', { name: 'ones rod' }).focus();
  for (const key of ['ArrowDown', 'ArrowLeft', 'End', 'ArrowUp', 'ArrowLeft', '7'])
    await page.keyboard.press(key);
  expect(await readBeads(page)).toBe(794);
  expect(await offsetsOf(page, 2)).toEqual([TRAVEL, -TRAVEL, -TRAVEL, 0, 0]);
});

test('a tapped bead glides, unless motion is reduced', async ({ page }) => {
  await shown(page, 'rod-0').waitFor();
  await page.evaluate(() => {
    window.glides = [];
    addEventListener('transitionrun', ({ target }) => window.glides.push(target.dataset.testid), {
      capture: true,
    });
  });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await tapBead(page, 0, 1);
  await fingerOn(page, 0, 1);
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await tapBead(page, 1, 1);
  await expect.poll(() => page.evaluate(() => window.glides)).toEqual(['bead-1-1']);
  expect(await readBeads(page)).toBe(11);
});

test('Free Play reads 13 rods, hides its number, clears and records nothing', async ({ page }) => {
  await setBeads(page, 9_000_000_000_051);
  await expect(shown(page, /^rod-/)).toHaveCount(13);
  await expect(shown(page, 'readout')).toHaveText('9000000000051');
  await shown(page, 'readout-toggle').tap();
  await expect(shown(page, 'readout')).toHaveCount(0);
  await shown(page, 'clear').tap();
  await shown(page, 'readout-toggle').tap();
  await expect(shown(page, 'readout')).toHaveText('0');

  await shown(page, 'back').tap();
  await shown(page, 'tile-progress').tap();
  await expect(shown(page, 'today-problems')).toHaveText('0');
});
