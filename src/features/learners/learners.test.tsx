import { openApp, restartApp, setForeground, tap } from '@test/app';
import { passGate } from '@test/pro';
import { launchRecords } from '@test/sample-records';
import { disk } from '@test/stand-ins/sqlite';
import { fireEvent, screen } from '@testing-library/react-native';

import { saveSettings } from '@/records/household';

async function submit(field: string, text: string, button: string) {
  fireEvent.changeText(screen.getByTestId(field), text);
  await tap(button);
}

async function openPastGate(url: string) {
  disk.kill();
  await openApp(url);
  await passGate();
}

/** Two learners, each with a passed session. */
async function seedFamily() {
  const open = await launchRecords();
  await open.finishSession('first');
  await open.finishSession('second', { learnerId: await open.addLearner('はな') });
  return open;
}

const column = (sql: string) => disk.query(sql).flatMap(Object.values);

test('a name is refused when blank, too long or taken, and otherwise stays plain text', async () => {
  await openPastGate('/learners');
  await tap('edit-learner-1');
  expect(screen.queryByTestId('remove')).toBeNull();
  await submit('learner-name', ' 　', 'save');
  expect(screen.getByText('Type a name.')).toBeOnTheScreen();
  await submit('learner-name', 'あ'.repeat(25), 'save');
  expect(screen.getByText('Use at most 24 characters.')).toBeOnTheScreen();
  await submit('learner-name', '　𠮷田　 نور ', 'save');

  const markup = `<b>{{name}}$t(a)');--`;
  await tap('add-learner');
  await submit('learner-name', '𠮷田نور', 'save');
  expect(screen.getByText('Another learner has that name.')).toBeOnTheScreen();
  await submit('learner-name', markup, 'save');
  await tap('edit-learner-2');
  await tap('remove');
  expect(screen.getByText(`${markup} and all their records`, { exact: false })).toBeOnTheScreen();
  expect(column('select name from learners order by createdAt')).toEqual(['𠮷田 نور', markup]);
});

test('removing the current learner takes the typed word, and leaves a Home for one', async () => {
  await seedFamily();
  await openPastGate('/learners');
  await tap('edit-learner-1');
  await tap('remove');
  await submit('confirm-word', 'yes', 'confirm');
  expect(column('select id from learners')).toHaveLength(2);
  await submit('confirm-word', ' Delete. ', 'confirm');
  expect(column('select id from sessions')).toEqual(['second']);

  await restartApp();
  expect(screen.getByTestId('tile-abacus')).toBeOnTheScreen();
  expect(screen.queryByTestId('learner-1')).toBeNull();
});

test.each([
  ['en', 'ＤＥＬＥＴＥ', /grade of はな will be deleted/],
  ['ja', 'ｻｸｼﾞｮ', /^はなの練習/],
])('in %s, "%s" resets the one learner who is named', async (language, word, warning) => {
  await (await seedFamily()).records.write((tx) => saveSettings(tx, { language }));
  await openPastGate('/reset');
  await tap('reset-2');
  expect(screen.getByText(warning)).toBeOnTheScreen();
  await submit('confirm-word', word, 'confirm');
  expect(column('select id from sessions')).toEqual(['first']);
  expect(column('select language from settings')).toEqual([language]);
});

test('a reset that could not be written is not called done, and the word of it does not linger', async () => {
  const done = 'The records of Learner 1, はな were deleted.';
  await seedFamily();
  await openPastGate('/reset');
  await tap('reset-all');
  disk.setFull(true);
  await submit('confirm-word', 'delete', 'confirm');
  expect(screen.getByTestId('unsaved')).toBeOnTheScreen();
  expect(screen.queryByText(done)).toBeNull();

  disk.setFull(false);
  expect(await screen.findByText(done, {}, { timeout: 5000 })).toBeTruthy();
  expect(column('select id from attempts')).toEqual([]);
  for (const handle of ['reset-1', 'cancel']) await tap(handle);
  expect(screen.queryByText(done)).toBeNull();
});

test('each learner keeps a grade of their own, also after a restart', async () => {
  await seedFamily();
  await openApp();
  await tap('learner-2');
  await tap('grade-8');
  await restartApp();
  expect(screen.getByTestId('grade-8')).toBeChecked();
  await tap('learner-1');
  expect(screen.getByTestId('grade-10')).toBeChecked();
});

test('a moment away closes the gate but keeps the form, and the pass ends with the visit', async () => {
  await openApp('/settings');
  await tap('learners');
  await passGate();
  await tap('add-learner');
  fireEvent.changeText(screen.getByTestId('learner-name'), 'Ha');
  await setForeground(false);
  await setForeground(true);
  expect(screen.queryByTestId('learner-name', { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByTestId('add-learner')).toBeNull();
  await passGate();
  expect(screen.getByTestId('learner-name')).toHaveDisplayValue('Ha');

  for (const handle of ['cancel', 'back', 'learners']) await tap(handle);
  expect(screen.getByTestId('gate-words')).toBeOnTheScreen();
});
