import { deleteDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { connect, withFile } from './connection';
import { CHOICE_FILE, firstUnusedNumber, recordsFile } from './file-names';
import { storedFileNames } from './stored-files';
import { failureOf } from './failure';

function choose(number: number): Promise<void> {
  return withFile(CHOICE_FILE, (choice) => choice.execAsync(`pragma user_version = ${number}`));
}

async function chooseNewest(): Promise<number> {
  const number = Math.max(firstUnusedNumber(await storedFileNames()) - 1, 0);
  await deleteDatabaseAsync(CHOICE_FILE);
  await choose(number);
  return number;
}

async function chosenNumber(): Promise<number | undefined> {
  try {
    // Nearly every family has the first file, and no row is two trips fewer than one.
    const [later] = await withFile(CHOICE_FILE, (choice) =>
      connect(choice).values<[number]>('select * from pragma_user_version where user_version != 0'),
    );
    if (!later) return 0;
    const [number] = later;
    return (await storedFileNames()).includes(recordsFile(number)) ? number : undefined;
  } catch (error) {
    if (failureOf(error) === 'damaged') return undefined;
    throw error;
  }
}

/** The records file in use. If the choice itself is damaged, that is the newest. */
export async function currentFile(): Promise<string> {
  return recordsFile((await chosenNumber()) ?? (await chooseNewest()));
}

/** Leaves the present file as it is. The next launch uses the new one, if `fill` came to its end. */
export async function moveToNewFile<T>(fill: (sqlite: SQLiteDatabase) => Promise<T>): Promise<T> {
  const number = firstUnusedNumber(await storedFileNames());
  try {
    const result = await withFile(recordsFile(number), fill);
    await choose(number);
    return result;
  } catch (error) {
    await deleteDatabaseAsync(recordsFile(number));
    throw error;
  }
}

/** Makes the next launch begin empty. */
export function setRecordsAside(): Promise<void> {
  return moveToNewFile(async () => undefined);
}
