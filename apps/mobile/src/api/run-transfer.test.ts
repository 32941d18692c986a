import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { runTransfer } from './run-transfer';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Reports `sentByteCount` at once, and nothing for `durationMs`. Returns whether the transfer was aborted. */
function runSilentTransfer(sentByteCount: number, durationMs: number): Promise<boolean> {
  return runTransfer(undefined, (signal, reportProgress) => {
    reportProgress(sentByteCount);
    vi.advanceTimersByTime(durationMs);
    return Promise.resolve(signal.aborted);
  });
}

test('aborts a transfer after 30 s without progress', async () => {
  expect(await runSilentTransfer(0, 30_000)).toBe(true);
});

test("waits while 3 MB leave the socket's buffer at 100 kbit/s", async () => {
  expect(await runSilentTransfer(3_000_000, 240_000)).toBe(false);
});

test('aborts an upload that gets no response after its buffer has had time to drain', async () => {
  expect(await runSilentTransfer(40_000, 40_000)).toBe(true);
});
