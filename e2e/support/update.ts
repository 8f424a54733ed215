import { test as base, type Page } from '@playwright/test';

import { releasedRecords } from '../../test/released-records';
import { shown } from './play';
import { writeRecordsFile } from './records-file';

/** Leaves the records of version 0.1.0 in the browser, for the next launch to find. */
export async function installReleasedRecords(page: Page, edits?: string) {
  await page.goto('/');
  await shown(page, 'tile-abacus').waitFor();
  await writeRecordsFile(page, await releasedRecords('0000_records', edits));
}

/** The second learner has practised, but has the tutorial still ahead. */
const AS_SIBLING = 'update settings set learnerId = (select id from learners where rowid = 2)';

/** Tests that run on a new install, and in the `update` project on the released records. */
export const test = base.extend({
  isUpdate: [false, { option: true }],
  page: async ({ page, isUpdate }, provide) => {
    if (isUpdate) await installReleasedRecords(page, AS_SIBLING);
    await provide(page);
  },
});
