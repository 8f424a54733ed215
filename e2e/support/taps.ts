import type { Locator, Page } from '@playwright/test';

const BETWEEN_HALVES_MS = 175;

/** A finger over the middle of a control, once that can be tapped. */
export async function fingerOver(control: Locator, id = 0) {
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  return { id, x: x + width / 2, y: y + height / 2 };
}

/** Stops the page's clock, which the test must have installed, for as long as `act` takes. */
export async function withTimeHeld(page: Page, act: () => Promise<void>) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await act();
  await page.clock.resume();
}

/** Two taps on one spot, which are a double tap however slow the machine is. */
export async function doubleTap(control: Locator, between?: () => Promise<unknown>) {
  const page = control.page();
  const { x, y } = await fingerOver(control);
  await withTimeHeld(page, async () => {
    await page.touchscreen.tap(x, y);
    await page.clock.runFor(BETWEEN_HALVES_MS);
    await between?.();
    await page.touchscreen.tap(x + 3, y - 3);
  });
}
