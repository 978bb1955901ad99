import { computeBackoffMs } from './backoff';

export interface SyncTask {
  /** Runs the task now, and accepts requests until `stop`. */
  start(): void;
  /** Runs the task; requests made during a run cause one more run after it. */
  request(): void;
  stop(): void;
}

/** Runs `sync` one call at a time, and retries with backoff while it rejects. */
export function createSyncTask(sync: () => Promise<unknown>): SyncTask {
  let isStarted = false;
  let isRunning = false;
  let isRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isStarted && isRequested) {
      isRequested = false;
      try {
        await sync();
        failureCount = 0;
      } catch {
        failureCount += 1;
      }
    }
    isRunning = false;
    if (isStarted && failureCount > 0) {
      retryTimer = setTimeout(request, computeBackoffMs(failureCount));
    }
  }

  function request(): void {
    clearTimeout(retryTimer);
    isRequested = true;
    if (!isRunning) void runWhileRequested();
  }

  return {
    request,
    start() {
      isStarted = true;
      failureCount = 0;
      request();
    },
    stop() {
      isStarted = false;
      clearTimeout(retryTimer);
    },
  };
}
