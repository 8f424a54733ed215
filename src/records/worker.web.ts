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

const answer = self.onmessage;
const root = navigator.storage.getDirectory();

// The files are left alone until the page asks for them, which it does once it is the only tab.
const asked = new Promise((resolve) => self.addEventListener('message', resolve, { once: true }));
navigator.storage.getDirectory = async () => {
  await asked;
  await outliveLastWorker();
  await mendPool(await poolFolder(await root));
  return root;
};

// The page starts this worker ahead of its own script (scripts/build-web.ts).
// Any request makes expo-sqlite load its WebAssembly, and two at once would load it twice.
const harmless = { type: 'deleteDatabase', data: { databasePath: ':memory:' } };
const loaded = Promise.resolve(answer?.call(self, new MessageEvent('message', { data: harmless })));
self.onmessage = (event) => void loaded.then(() => answer?.call(self, event));

// An exception would tear through SQLite in mid-commit. Told of a short write, it rolls back.
const { write } = FileSystemSyncAccessHandle.prototype;
FileSystemSyncAccessHandle.prototype.write = function (bytes, options) {
  try {
    return write.call(this, bytes, options);
  } catch {
    return 0;
  }
};
