// After a reload, the previous page can hold the lock for seconds on a busy machine.
const LOCK_TIMEOUT_MS = 5000;

let isLockHeld = false;

/** SQLite's browser storage admits one tab. Holds a lock until this tab closes, or rejects with `storage/locked`. */
export function acquireDatabaseLock() {
  return new Promise((resolve, reject) => {
    if (isLockHeld) return resolve();
    navigator.locks
      .request('sobrou-database', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        isLockHeld = true;
        resolve();
        return new Promise(() => {});
      })
      .catch((cause) => {
        reject(
          Object.assign(new Error('Another tab holds the database lock', { cause }), {
            code: 'storage/locked',
          }),
        );
      });
  });
}
