const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 120_000;

/** Doubles with each failure. The jitter keeps phones from retrying together after an outage. */
export function computeBackoffMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
