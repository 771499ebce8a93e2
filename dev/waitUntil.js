import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `predicate`, which may be async, and returns its first truthy result. */
export async function waitUntil(predicate, { timeoutMs = 30_000, intervalMs = 25 } = {}) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const result = await predicate();
    if (result) return result;
    if (performance.now() > deadline)
      throw new Error(`Timed out after ${timeoutMs} ms waiting for ${predicate}`);
    await sleep(intervalMs);
  }
}
