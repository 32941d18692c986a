import type { Clock } from '@site-inspection/domain/clock';

export interface FakeClock extends Clock {
  advanceTime: (durationMs: number) => void;
}

/** Follows the system clock with an adjustable offset. */
export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    getTime: () => Date.now() + offsetMs,
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
