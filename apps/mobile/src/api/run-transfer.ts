import { AppError } from '@site-inspection/domain/errors';

const STALL_TIMEOUT_MS = 30_000;
const MAX_SEND_BUFFER_BYTES = 4_000_000;
/** One of three parallel uploads at 100 kbit/s. */
const MIN_SENT_BYTES_PER_MS = 4;

/**
 * Runs a transfer that has no total deadline. It is aborted by `signal`, or after 30 s without progress.
 * `sentByteCount` includes bytes that are still in the socket's buffer, so those get the time to drain first.
 */
export async function runTransfer<Result>(
  signal: AbortSignal | undefined,
  startTransfer: (signal: AbortSignal, reportProgress: (sentByteCount?: number) => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let timer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  let isSettled = false;
  function restartTimer(sentByteCount = 0): void {
    clearTimeout(timer);
    const drainDurationMs = Math.min(sentByteCount, MAX_SEND_BUFFER_BYTES) / MIN_SENT_BYTES_PER_MS;
    if (!isSettled) timer = setTimeout(abortTransfer, drainDurationMs + STALL_TIMEOUT_MS);
  }

  if (signal?.aborted) abortTransfer();
  signal?.addEventListener('abort', abortTransfer);
  try {
    return await startTransfer(controller.signal, restartTimer);
  } catch (error) {
    throw new AppError(signal?.aborted ? 'cancelled' : 'network_unavailable', 'request got no response', {
      cause: error,
    });
  } finally {
    isSettled = true;
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortTransfer);
  }
}
