import { expect, test } from '@playwright/test';

import { renderingWhileTermsShow } from './support/flash';
import { shown } from './support/play';

const FLASH = '/session?grade=10&mode=flash';

test('a term costs at most one layout', async ({ page }) => {
  await page.goto(FLASH);
  await shown(page, 'flash-stage').waitFor();
  const { changes, layouts } = await renderingWhileTermsShow(page);
  expect(changes).toBeGreaterThan(3);
  expect(layouts).toBeLessThanOrEqual(changes);
});

test('the page’s text and a screen reader have the term that is lit, and no other', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto(FLASH);
  await shown(page, 'flash-stage').waitFor();
  await page.clock.pauseAt(Date.now() + 20_000);
  const term = page.getByTestId('flash-term');
  const lit = () =>
    page
      .locator('[data-term]')
      .evaluateAll((slides) =>
        slides
          .filter((slide) => slide.checkVisibility({ opacityProperty: true }))
          .map((slide) => JSON.parse(getComputedStyle(slide, '::before').content)),
      );
  const cdp = await page.context().newCDPSession(page);

  for (let count = 0; count < 2; count++) {
    while (!(await term.isVisible())) await page.clock.runFor(100);
    const text = await term.innerText();
    expect(await lit()).toEqual([text]);
    await expect(shown(page, 'flash-stage')).toHaveText(text);
    const { nodes } = await cdp.send('Accessibility.getFullAXTree');
    expect(nodes.map(({ name }) => name?.value)).toContain(text);

    while (await term.isVisible()) await page.clock.runFor(100);
    expect([await lit(), await term.textContent()]).toEqual([[], '']);
  }
});
