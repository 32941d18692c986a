import { AppError } from '@site-inspection/domain/errors';

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw createAbortError();
}

/** Settles as `task` does, unless `signal` aborts or `timeoutMs` elapses first. `task` itself keeps running. */
export async function waitForTask<Result>(
  task: Promise<Result>,
  signal: AbortSignal,
  timeoutMs?: number,
): Promise<Result> {
  let removeHandlers: (() => void) | undefined;
  const interruption = new Promise<never>((_resolve, reject) => {
    const handleAbort = (): void => reject(createAbortError());
    const handleTimeout = (): void =>
      reject(new AppError('internal_error', `report task exceeded timeoutMs ${timeoutMs}`));
    const timer = timeoutMs === undefined ? undefined : setTimeout(handleTimeout, timeoutMs);
    signal.addEventListener('abort', handleAbort);
    removeHandlers = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', handleAbort);
    };
    if (signal.aborted) handleAbort();
  });
  try {
    return await Promise.race([task, interruption]);
  } finally {
    removeHandlers?.();
  }
}

function createAbortError(): AppError {
  return new AppError('cancelled', 'signal aborted the report generation');
}
