// expo-sqlite's worker, which Metro swaps for this one: the same, once its files are fit to open.
// It gets one try at them, and after a failure nothing works until the page is reloaded.
import 'expo-sqlite/web/worker';

const FOLDER = 'expo-sqlite';
const POOL_SIZE = 6;

/** A worker keeps its files, and this lock, for up to two seconds after its page has gone. */
function outliveLastWorker(): Promise<void> {
  return new Promise((resolve) => {
    void navigator.locks.request('abacus-practice-files', () => {
      resolve();
      return new Promise(() => undefined);
    });
  });
}

/** expo-sqlite makes its pool of files only in an empty folder, and a reload can cut that short. */
async function completePool(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(FOLDER, { create: true });
  const names = await Array.fromAsync(folder.keys());
  for (let count = names.length; count > 0 && count < POOL_SIZE; count++)
    await folder.getFileHandle(`spare-${count}`, { create: true });
}

const answer = self.onmessage;
// Whatever fails here fails again in expo-sqlite, which reports it to the page.
const ready = outliveLastWorker()
  .then(completePool)
  .catch(() => undefined);
self.onmessage = (event) => void ready.then(() => answer?.call(self, event));
