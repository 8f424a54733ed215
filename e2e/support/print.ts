import { expect, test, type Page } from '@playwright/test';

import { shown } from './play';

/** In points. */
export const SIZES = { A4: [595, 842], Letter: [612, 792] };

/** Taps Print, and opens what the app gave the print dialog as a page of its own. */
export async function printOut(page: Page): Promise<Page> {
  await page.evaluate(() => document.getElementById('printout')?.remove());
  await shown(page, 'print').tap();
  const html = await page.locator('#printout').getAttribute('srcdoc');
  const sheet = await page.context().newPage();
  await sheet.setContent(html);
  return sheet;
}

function pageSizes(pdf: Buffer): number[][] {
  return [...pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 (\S+) (\S+)\]/g)].map(
    ([, ...sides]) => sides.map((side) => Math.round(Number(side))),
  );
}

/** WebKit lays a page out at 1.25 px a point, and shrinks only what is wider than that. */
async function pageCountAsInWebKit(sheet: Page, [width, height]: number[]): Promise<number> {
  const content = `@page { size: ${width * 1.25}px ${height * 1.25}px }`;
  const style = await sheet.addStyleTag({ content });
  const pages = pageSizes(await sheet.pdf({ preferCSSPageSize: true }));
  await style.evaluate((element) => element.remove());
  return pages.length;
}

/** The size of each page of the PDF. It fails if the pages would spill at the scale of iOS. */
export async function pdfPages(sheet: Page): Promise<number[][]> {
  const path = test.info().outputPath(`${await sheet.title()}.pdf`.replace(':', ''));
  const pages = pageSizes(await sheet.pdf({ path, preferCSSPageSize: true }));
  expect(await pageCountAsInWebKit(sheet, pages[0])).toBe(pages.length);
  return pages;
}
