// In a browser expo-sqlite keeps a fixed pool of files with random names. Each begins with a label:
// the path that SQLite knows it by, the flags that it was opened with, and a digest of the two.

export const LABEL_BYTES = 4096;
const FLAGS_AT = 512;
const DIGEST_AT = 516;
const DIGEST_END = 524;
/** SQLITE_OPEN_MAIN_DB, READWRITE and CREATE. */
const DATABASE_FLAGS = 0x106;

export interface PoolFile {
  readonly handle: FileSystemFileHandle;
  /** Unset for a spare file, and for one whose label is damaged. */
  readonly name?: string;
  readonly contents: Blob;
  readonly lastModified: number;
}

/** The cyrb53 hash, as two words. */
function digestOf(bytes: Uint8Array): [number, number] {
  const fold = (seed: number, prime: number): number =>
    bytes.reduce((hash, byte) => Math.imul(hash ^ byte, prime), seed);
  const mix = (a: number, b: number): number =>
    Math.imul(a ^ (a >>> 16), 2246822507) ^ Math.imul(b ^ (b >>> 13), 3266489909);
  const second = fold(0x41c6ce57, 1597334677);
  const first = mix(fold(0xdeadbeef, 2654435761), second);
  return [first, mix(second, first)];
}

export function labelFor(name: string, flags = DATABASE_FLAGS): Uint8Array {
  const label = new Uint8Array(DIGEST_END);
  new TextEncoder().encodeInto(`/${name}`, label);
  new DataView(label.buffer).setUint32(FLAGS_AT, flags);
  new Uint32Array(label.buffer, DIGEST_AT).set(digestOf(label.subarray(0, DIGEST_AT)));
  return label;
}

async function nameOf(file: File): Promise<string | undefined> {
  if (file.size < DIGEST_END) return undefined;
  const label = new Uint8Array(await file.slice(0, DIGEST_END).arrayBuffer());
  const name = new TextDecoder().decode(label.subarray(1, label.indexOf(0)));
  const sound = labelFor(name, new DataView(label.buffer).getUint32(FLAGS_AT));
  return sound.every((byte, at) => byte === label[at]) ? name : undefined;
}

export function poolFolder(root: FileSystemDirectoryHandle): Promise<FileSystemDirectoryHandle> {
  return root.getDirectoryHandle('expo-sqlite', { create: true });
}

export async function poolFiles(folder: FileSystemDirectoryHandle): Promise<PoolFile[]> {
  const entries = await Array.fromAsync(folder.values());
  const files = entries
    .filter((entry) => entry instanceof FileSystemFileHandle)
    .map(async (handle) => {
      const file = await handle.getFile();
      const contents = file.slice(LABEL_BYTES);
      return { handle, name: await nameOf(file), contents, lastModified: file.lastModified };
    });
  return Promise.all(files);
}
