import { poolFiles, poolFolder, type PoolFile } from './file-pool.web';

async function storedFiles(): Promise<PoolFile[]> {
  return poolFiles(await poolFolder(await navigator.storage.getDirectory()));
}

export async function storedFileNames(): Promise<string[]> {
  return (await storedFiles()).flatMap(({ name }) => name ?? []);
}

export async function readStoredFile(name: string): Promise<Uint8Array> {
  const file = (await storedFiles()).find((stored) => stored.name === name);
  if (!file) throw new Error(`There is no ${name}`);
  return new Uint8Array(await file.contents.arrayBuffer());
}
