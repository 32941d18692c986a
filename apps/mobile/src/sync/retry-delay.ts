import { HOUR_MS, SECOND_MS } from '@site-inspection/domain/clock';

/** Returns the delay after `failureCount` consecutive failures: 2 s, 4 s, 8 s and so on, up to one hour. */
export function computeRetryDelayMs(failureCount: number): number {
  return Math.min(SECOND_MS * 2 ** failureCount, HOUR_MS);
}
