import { CHOICE_FILE, firstUnusedNumber, recordsFile } from './file-names';
import { LABEL_BYTES, labelFor, poolFiles, type PoolFile } from './file-pool.web';

const PAGE_BYTES = 4096;
/** For a new records file, its journal, and the journal of the choice. */
const SPARE_FILES = 3;

async function change(
  file: FileSystemFileHandle,
  task: (access: FileSystemSyncAccessHandle) => void,
): Promise<void> {
  const access = await file.createSyncAccessHandle();
  try {
    task(access);
    access.flush();
  } finally {
    access.close();
  }
}

/** A database is made of whole pages, which a journal is not. */
function isUnlabelledDatabase({ name, contents }: PoolFile): boolean {
  return name === undefined && contents.size > 0 && contents.size % PAGE_BYTES === 0;
}

/** expo-sqlite would empty a file whose label is damaged. Its name is the one that is missing. */
async function restoreLabels(files: readonly PoolFile[]): Promise<void> {
  const names = files.map(({ name }) => name);
  const lost = files.filter(isUnlabelledDatabase).sort((a, b) => a.lastModified - b.lastModified);
  for (const { handle, contents } of lost) {
    const name = contents.size === PAGE_BYTES ? CHOICE_FILE : recordsFile(firstUnusedNumber(names));
    if (names.includes(name)) continue;
    await change(handle, (access) => access.write(labelFor(name), { at: 0 }));
    names.push(name);
  }
}

/** expo-sqlite makes files only in an empty folder, so it never replaces those that are taken. */
async function addSpares(
  folder: FileSystemDirectoryHandle,
  files: readonly PoolFile[],
): Promise<void> {
  const taken = files.filter((file) => file.name !== undefined || isUnlabelledDatabase(file));
  for (let count = files.length; count < taken.length + SPARE_FILES; count++) {
    const name = `spare-${count}`;
    try {
      const spare = await folder.getFileHandle(name, { create: true });
      await change(spare, (access) => access.truncate(LABEL_BYTES));
    } catch {
      // The disk is full, and a file with no room for its label would keep the rest from opening.
      return folder.removeEntry(name).catch(() => undefined);
    }
  }
}

export async function mendPool(folder: FileSystemDirectoryHandle): Promise<void> {
  const files = await poolFiles(folder);
  if (files.length === 0) return;
  await restoreLabels(files);
  await addSpares(folder, files);
}
