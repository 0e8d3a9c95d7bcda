import { getBackoffDelayMs } from "./backoff";

/**
 * Processes entries one at a time. `processEntry` resolves false when the entry must be tried
 * again, which happens after a backoff or at the next `resume`.
 */
export function createQueueWorker({ getNextEntry, processEntry }) {
  let isRunning = false;
  let failureCount = 0;
  let retryTimer;

  async function resume() {
    if (isRunning) return;
    clearTimeout(retryTimer);
    isRunning = true;
    for (let entry = getNextEntry(); entry; entry = getNextEntry()) {
      failureCount = (await processEntry(entry)) ? 0 : failureCount + 1;
      if (failureCount > 0) {
        retryTimer = setTimeout(resume, getBackoffDelayMs(failureCount));
        break;
      }
    }
    isRunning = false;
  }

  return { resume, cancelRetry: () => clearTimeout(retryTimer) };
}
