import { expect, test } from 'vitest';
import { computeRetryDelayMs } from './retry-delay';

test.each([
  [1, 2000],
  [2, 4000],
  [11, 2_048_000],
  [12, 3_600_000],
  [5000, 3_600_000],
])('the delay after %i failures is %i ms', (failureCount, expectedDelayMs) => {
  expect(computeRetryDelayMs(failureCount)).toBe(expectedDelayMs);
});
