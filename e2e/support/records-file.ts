// Reaches the database in the browser's private file system, so that the app needs no test hook.
import type { JSHandle, Page } from '@playwright/test';

/** expo-sqlite gives each file a random name, and begins it with a header that holds its path. */
const HEADER_BYTES = 4096;
const CHUNK_BYTES = 8 * 2 ** 20;

/** Leaves the app for a plain file of its origin, since a running app locks its database. */
async function findRecordsFile(page: Page): Promise<JSHandle<FileSystemFileHandle>> {
  const blank = new URL('/manifest.json', page.url()).href;
  if (page.url() !== blank) await page.goto(blank);
  await Promise.all(page.workers().map((worker) => worker.waitForEvent('close')));
  return page.evaluateHandle(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of (folder as unknown as Map<string, FileSystemFileHandle>).values()) {
      const header = await (await handle.getFile()).slice(0, 512).text();
      if (header.includes('/records-0.db\0')) return handle;
    }
    throw new Error('The app has not made its database yet');
  });
}

export async function readRecordsFile(page: Page): Promise<Buffer> {
  const file = await findRecordsFile(page);
  const bytes = await file.evaluate(
    async (handle, start) =>
      new Uint8Array(await (await handle.getFile()).slice(start).arrayBuffer()),
    HEADER_BYTES,
  );
  return Buffer.from(bytes);
}

export async function writeRecordsFile(page: Page, bytes: Uint8Array): Promise<void> {
  const file = await findRecordsFile(page);
  const stream = await file.evaluateHandle(async (handle, start) => {
    const writable = await handle.createWritable({ keepExistingData: true });
    await writable.truncate(start);
    await writable.seek(start);
    return writable;
  }, HEADER_BYTES);
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    await stream.evaluate(
      async (writable, base64) =>
        writable.write(await (await fetch(`data:;base64,${base64}`)).arrayBuffer()),
      Buffer.from(bytes.subarray(start, start + CHUNK_BYTES)).toString('base64'),
    );
  }
  await stream.evaluate((writable) => writable.close());
}
