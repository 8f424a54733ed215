// The database files as plain files, for when SQLite cannot be asked.
import { Directory, File, FileMode } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

export interface StoredFile {
  readonly length: number;
  subarray(start: number, end: number): Uint8Array;
}

const FOLDER = `file://${defaultDatabaseDirectory}`;

export async function storedFileNames(): Promise<string[]> {
  return new Directory(FOLDER).list().map(({ name }) => name);
}

/** Reads only the parts that `task` asks for, since years of records would not fit in memory. */
export async function withStoredFile<T>(
  name: string,
  task: (file: StoredFile) => Promise<T>,
): Promise<T> {
  const file = new File(FOLDER, name);
  const handle = file.open(FileMode.ReadOnly);
  function subarray(start: number, end: number): Uint8Array {
    handle.offset = start;
    return handle.readBytes(end - start);
  }
  try {
    return await task({ length: file.size, subarray });
  } finally {
    handle.close();
  }
}
