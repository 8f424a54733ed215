import { openApp, restartApp, tap } from '@test/app';
import { numberOfWords } from '@test/gate-words';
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
  const words = screen.getByTestId('gate-words').props.children;
  await submit('gate-input', String(numberOfWords(words)), 'gate-submit');
}

/** Two learners, each with a passed session. */
async function seedFamily() {
  const open = await launchRecords();
  await open.finishSession('first');
  await open.finishSession('second', { learnerId: await open.addLearner('はな') });
  return open;
}

const column = (sql: string) => disk.query(sql).flatMap(Object.values);

test('a name is refused when blank or too long, and otherwise stays plain text', async () => {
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

test('a reset that could not be written is not called done', async () => {
  await seedFamily();
  await openPastGate('/reset');
  await tap('reset-all');
  disk.setFull(true);
  await submit('confirm-word', 'delete', 'confirm');
  expect(screen.getByTestId('unsaved')).toBeOnTheScreen();
  expect(screen.queryByText('The records were deleted.')).toBeNull();

  disk.setFull(false);
  expect(await screen.findByText('The records were deleted.', {}, { timeout: 5000 })).toBeTruthy();
  expect(column('select id from attempts')).toEqual([]);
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
