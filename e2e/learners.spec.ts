import { expect, test, type Page } from '@playwright/test';

import { setBeads } from './support/beads';
import { playSession, shown, startSession } from './support/play';
import { passGate } from './support/pro';

const tapAll = async (page: Page, ...handles: string[]) => {
  for (const handle of handles) await shown(page, handle).tap();
};

async function openParentPage(page: Page, handle: string) {
  await tapAll(page, 'settings', handle);
  await passGate(page);
}

/** From Home and back to it. */
async function addSibling(page: Page, name: string) {
  await openParentPage(page, 'learners');
  await shown(page, 'add-learner').tap();
  await shown(page, 'learner-name').fill(name);
  await tapAll(page, 'save', 'back', 'back');
}

/** From Home and back to it. */
async function answerSome(page: Page, learner: number, count: number) {
  await shown(page, `learner-${learner}`).tap();
  await startSession(page, 10, 'mental_mul');
  await playSession(page, { count });
  await tapAll(page, 'quit', 'quit-confirm', 'back');
}

/** The first learner has answered one problem today, and Sister, the current one, two. */
async function startFamily(page: Page) {
  await page.goto('/');
  await addSibling(page, 'Sister');
  await answerSome(page, 1, 1);
  await answerSome(page, 2, 2);
}

async function confirmWith(page: Page, word: string) {
  await shown(page, 'confirm-word').fill(word);
  await shown(page, 'confirm').tap();
}

/** Relaunches into Progress and reads each learner's problems for today. */
async function expectToday(page: Page, counts: number[]) {
  await page.goto('/progress');
  for (const [index, count] of counts.entries()) {
    await shown(page, `learner-${index + 1}`).tap();
    await expect(shown(page, 'today-problems')).toHaveText(String(count));
  }
  await shown(page, 'back').tap();
}

test('siblings keep their own grade and tutorial ticks, and a name stays plain text', async ({
  page,
}) => {
  const name = '<b>はな</b> {{name}}';
  await page.goto('/');
  await shown(page, 'grade-8').tap();
  await expect(shown(page, /^learner-\d/)).toHaveCount(0);
  await tapAll(page, 'tile-tutorial', 'step-1');
  await setBeads(page, 3);
  await shown(page, 'check').tap();
  await expect(shown(page, 'target')).toContainText('5');
  await page.goto('/');
  await addSibling(page, ` ${name} `);
  await expect(shown(page, /^learner-\d/)).toHaveText(['Learner 1', name]);

  await shown(page, 'learner-2').tap();
  await expect(shown(page, 'grade-10')).toBeChecked();
  await shown(page, 'tile-tutorial').tap();
  await expect(shown(page, 'step-2')).toBeDisabled();
  await page.goto('/');
  await expect(shown(page, 'learner-2')).toBeChecked();
  await shown(page, 'learner-1').tap();
  await expect(shown(page, 'grade-8')).toBeChecked();
  await shown(page, 'tile-tutorial').tap();
  await expect(shown(page, 'step-2')).toBeEnabled();
});

test('a session done under the wrong name moves with its pass', async ({ page }) => {
  await page.goto('/');
  await addSibling(page, 'Sister');
  await startSession(page, 10, 'mental_mul');
  await playSession(page);
  await tapAll(page, 'home', 'tile-progress');
  await expect(shown(page, 'pass-10-mental_mul')).toBeVisible();
  await shown(page, 'recent-session').tap();
  await expect(shown(page, 'move-to-2')).toBeInViewport();
  await shown(page, 'move-to-2').tap();
  await passGate(page);
  await expect(page.getByText('will go from Learner 1 to Sister')).toBeVisible();
  await shown(page, 'cancel').tap();
  await expect(shown(page, 'move-to-1')).toBeChecked();
  await shown(page, 'move-to-2').tap();
  await passGate(page);
  await shown(page, 'confirm').tap();
  await expect(shown(page, 'move-to-2')).toBeChecked();

  await shown(page, 'back').tap();
  await expect(page.getByText('No practice yet')).toBeVisible();
  await expect(shown(page, 'pass-10-mental_mul')).toHaveCount(0);
  await shown(page, 'learner-2').tap();
  await expect(shown(page, 'today-problems')).toHaveText('10');
  await expect(shown(page, 'pass-10-mental_mul')).toBeVisible();

  // Looking at Sister has not made it her turn.
  await shown(page, 'back').tap();
  await expect(shown(page, 'learner-1')).toBeChecked();
});

test('a reset needs the typed word, and deletes only the records that it names', async ({
  page,
}) => {
  await startFamily(page);

  await openParentPage(page, 'reset-records');
  await shown(page, 'reset-1').tap();
  await confirmWith(page, 'yes');
  await expect(page.getByText('That is not the word “delete”.')).toBeVisible();
  await tapAll(page, 'cancel', 'reset-2');
  await expect(page.getByRole('dialog')).toContainText('passed grade of Sister will');
  await confirmWith(page, ' Ｄelete ');
  await expect(page.getByText('The records of Sister were deleted.')).toBeVisible();
  await expectToday(page, [1, 0]);

  await answerSome(page, 2, 1);
  await openParentPage(page, 'reset-records');
  await shown(page, 'reset-all').tap();
  await expect(page.getByRole('dialog')).toContainText('of Learner 1, Sister will');
  await confirmWith(page, 'delete');
  await expect(page.getByText('The records of Learner 1, Sister were deleted.')).toBeVisible();
  await expectToday(page, [0, 0]);
});

test('removing the current learner leaves the other, renamed, with their records', async ({
  page,
}) => {
  await startFamily(page);

  await openParentPage(page, 'learners');
  await tapAll(page, 'edit-learner-1', 'save');
  await expect(page.getByText('Type a name.')).toBeVisible();
  await shown(page, 'learner-name').fill('Brother');
  await tapAll(page, 'save', 'edit-learner-2', 'remove');
  await expect(page.getByRole('dialog')).toContainText('Sister and all their records');
  await confirmWith(page, 'delete');
  await expect(shown(page, /^edit-learner-/)).toHaveText([/^Brother/]);
  await shown(page, 'edit-learner-1').tap();
  await expect(shown(page, 'save')).toBeVisible();
  await expect(shown(page, 'remove')).toHaveCount(0);

  await tapAll(page, 'cancel', 'back', 'back', 'tile-progress');
  await expect(shown(page, 'today-problems')).toHaveText('1');
  await page.reload();
  await expect(shown(page, 'today-problems')).toHaveText('1');
  await expect(shown(page, /^learner-\d/)).toHaveCount(0);
});
