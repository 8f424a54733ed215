// expo-sqlite's worker, which Metro swaps for this one: the same, once its files are fit to open.
// It gets one try at them, and after a failure nothing works until the page is reloaded.
import 'expo-sqlite/web/worker';

import { poolFolder } from './file-pool.web';
import { mendPool } from './mend-pool.web';

/** A worker keeps its files, and this lock, for up to two seconds after its page has gone. */
function outliveLastWorker(): Promise<void> {
  return new Promise((resolve) => {
    void navigator.locks.request('abacus-practice-files', () => {
      resolve();
      return new Promise(() => undefined);
    });
  });
}

async function prepareFiles(): Promise<FileSystemDirectoryHandle> {
  const [root] = await Promise.all([navigator.storage.getDirectory(), outliveLastWorker()]);
  await mendPool(await poolFolder(root));
  return root;
}

// expo-sqlite asks for its folder once its WebAssembly has loaded, so the two go on side by side.
const prepared = prepareFiles();
navigator.storage.getDirectory = () => prepared;

// An exception would tear through SQLite in mid-commit. Told of a short write, it rolls back.
const { write } = FileSystemSyncAccessHandle.prototype;
FileSystemSyncAccessHandle.prototype.write = function (bytes, options) {
  try {
    return write.call(this, bytes, options);
  } catch {
    return 0;
  }
};
