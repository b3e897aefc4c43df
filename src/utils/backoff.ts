const FIRST_DELAY_MS = 500;

/** Exponential backoff with jitter, so that devices do not all retry at the same moment. */
export function calculateBackoffMs(
  failureCount: number,
  maxDelayMs: number,
): number {
  const delayMs = Math.min(
    FIRST_DELAY_MS * 2 ** (failureCount - 1),
    maxDelayMs,
  );
  return delayMs * (0.75 + Math.random() * 0.25);
}
