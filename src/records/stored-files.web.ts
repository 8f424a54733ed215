import { poolFiles, poolFolder, type PoolFile } from './file-pool.web';

async function storedFiles(): Promise<PoolFile[]> {
  return poolFiles(await poolFolder(await navigator.storage.getDirectory()));
}

export async function storedFileNames(): Promise<string[]> {
  return (await storedFiles()).flatMap(({ name }) => name ?? []);
}

export async function withStoredFile<T>(
  name: string,
  task: (file: Uint8Array) => Promise<T>,
): Promise<T> {
  const file = (await storedFiles()).find((stored) => stored.name === name);
  if (!file) throw new Error(`There is no ${name}`);
  return task(new Uint8Array(await file.contents.arrayBuffer()));
}
