import { test, type Page } from '@playwright/test';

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

/** The size of each page of the PDF. */
export async function pdfPages(sheet: Page): Promise<number[][]> {
  const path = test.info().outputPath(`${await sheet.title()}.pdf`.replace(':', ''));
  const pdf = (await sheet.pdf({ path, preferCSSPageSize: true })).toString('latin1');
  return [...pdf.matchAll(/\/MediaBox \[0 0 (\S+) (\S+)\]/g)].map(([, ...sides]) =>
    sides.map((side) => Math.round(Number(side))),
  );
}
