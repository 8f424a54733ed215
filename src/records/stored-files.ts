// The database files as plain files, for when SQLite cannot be asked.
import { Directory, File, FileMode } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

/** Android reads through the Java heap, which years of records would not fit. */
const CHUNK_BYTES = 2 ** 22;

const FOLDER = `file://${defaultDatabaseDirectory}`;

export async function storedFileNames(): Promise<string[]> {
  return new Directory(FOLDER).list().map(({ name }) => name);
}

export async function readStoredFile(name: string): Promise<Uint8Array> {
  const file = new File(FOLDER, name);
  const bytes = new Uint8Array(file.size);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let at = 0; at < bytes.length; at += CHUNK_BYTES)
      bytes.set(handle.readBytes(Math.min(CHUNK_BYTES, bytes.length - at)), at);
    return bytes;
  } finally {
    handle.close();
  }
}
