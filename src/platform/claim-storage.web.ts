const LOCK = 'abacus-practice-records';
/** Long enough that a reload, which also waits for its own last page, says nothing. */
const QUIET_MS = 600;

/** Only one tab can open the database. Resolves when this one may, and holds on until it closes. */
export function claimStorage(onWaiting: () => void): Promise<void> {
  return new Promise((resolve) => {
    // Without this, Safari evicts the data of a site that is unused for a week.
    void navigator.storage.persist();
    const timer = setTimeout(onWaiting, QUIET_MS);
    void navigator.locks.request(LOCK, () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => undefined);
    });
  });
}
