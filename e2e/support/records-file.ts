// Reaches the database in the browser's private file system, so that the app needs no test hook.
import type { JSHandle, Page } from '@playwright/test';

/** expo-sqlite gives each file a random name, and begins it with a label that holds its path. */
export const LABEL_BYTES = 4096;
const CHUNK_BYTES = 8 * 2 ** 20;
const FIRST_FILE = 'records-0.db';

/** Leaves the app for a plain file of its origin, since a running app locks its database. */
async function findFile(page: Page, name: string): Promise<JSHandle<FileSystemFileHandle>> {
  const blank = new URL('/manifest.json', page.url()).href;
  if (page.url() !== blank) await page.goto(blank);
  await page.evaluate(() => navigator.locks.request('abacus-practice-files', () => {}));
  return page.evaluateHandle(async (path) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of (folder as unknown as Map<string, FileSystemFileHandle>).values()) {
      const label = await (await handle.getFile()).slice(0, 512).text();
      if (label.startsWith(`${path}\0`)) return handle;
    }
    throw new Error(`The app has not made ${path}`);
  }, `/${name}`);
}

/** Overwrites some bytes of a file, counting from the start of its label. */
export async function overwrite(page: Page, position: number, bytes: number[], name = FIRST_FILE) {
  const file = await findFile(page, name);
  await file.evaluate(
    async (handle, change) => {
      const writable = await handle.createWritable({ keepExistingData: true });
      await writable.seek(change.position);
      await writable.write(Uint8Array.from(change.bytes));
      await writable.close();
    },
    { position, bytes },
  );
}

export async function readRecordsFile(page: Page): Promise<Buffer> {
  const file = await findFile(page, FIRST_FILE);
  const bytes = await file.evaluate(
    async (handle, start) =>
      new Uint8Array(await (await handle.getFile()).slice(start).arrayBuffer()),
    LABEL_BYTES,
  );
  return Buffer.from(bytes);
}

export async function writeRecordsFile(page: Page, bytes: Uint8Array): Promise<void> {
  const file = await findFile(page, FIRST_FILE);
  const stream = await file.evaluateHandle(async (handle, start) => {
    const writable = await handle.createWritable({ keepExistingData: true });
    await writable.truncate(start);
    await writable.seek(start);
    return writable;
  }, LABEL_BYTES);
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    await stream.evaluate(
      async (writable, base64) =>
        writable.write(await (await fetch(`data:;base64,${base64}`)).arrayBuffer()),
      Buffer.from(bytes.subarray(start, start + CHUNK_BYTES)).toString('base64'),
    );
  }
  await stream.evaluate((writable) => writable.close());
}
