export const REMOTE_TIMEOUT_MS = 20_000;
// A full page is about a megabyte before compression.
const TIMEOUT_MS_BY_METHOD = { listChanges: 60_000 };

export const createUnavailableError = (message) => Object.assign(new Error(message), { code: 'unavailable' });

/** Returns `remote` with methods that reject after a timeout or when `signal` aborts. */
export function guardRemote(remote, signal) {
  function callMethod(methodName, args) {
    let timer;
    let rejectAsAborted;
    return new Promise((resolve, reject) => {
      rejectAsAborted = () => reject(createUnavailableError(`${methodName} was aborted`));
      if (signal.aborted) return rejectAsAborted();
      const timeoutMs = TIMEOUT_MS_BY_METHOD[methodName] ?? REMOTE_TIMEOUT_MS;
      timer = setTimeout(
        () => reject(createUnavailableError(`${methodName} timed out after ${timeoutMs} ms`)),
        timeoutMs,
      );
      signal.addEventListener('abort', rejectAsAborted);
      remote[methodName](...args).then(resolve, reject);
    }).finally(() => {
      clearTimeout(timer);
      signal.removeEventListener('abort', rejectAsAborted);
    });
  }

  return Object.fromEntries(Object.keys(remote).map((name) => [name, (...args) => callMethod(name, args)]));
}
