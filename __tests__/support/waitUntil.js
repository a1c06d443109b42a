import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;

/**
 * Polls `condition` until it returns a truthy value, and resolves to that value.
 * It uses real time, so it also works under Jest's fake timers.
 */
export async function waitUntil(condition, { timeoutMs = 10000 } = {}) {
  const timeoutError = new Error(
    `Condition not met within ${timeoutMs} ms: ${condition}`,
  );
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const result = await condition();
    if (result) {
      return result;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw timeoutError;
}
