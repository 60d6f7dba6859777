const BASE_DELAY_MS = 2000;
const DEFAULT_MAX_DELAY_MS = 5 * 60_000;

/**
 * The delay after `failureCount` consecutive failures, from 1. It doubles each time, and half of it
 * is random, so that phones which lost the server together do not return together.
 */
export function computeBackoffMs(failureCount: number, maxDelayMs = DEFAULT_MAX_DELAY_MS): number {
  const ceilingMs = Math.min(maxDelayMs, BASE_DELAY_MS * 2 ** (failureCount - 1));
  return Math.round((ceilingMs * (1 + Math.random())) / 2);
}
