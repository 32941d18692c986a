import { AppError, errorResponseSchema } from '@site-inspection/domain/errors';
import type { z } from 'zod';

const STALL_TIMEOUT_MS = 30_000;
const MAX_SEND_BUFFER_BYTES = 4_000_000;
/** One of three parallel uploads at 100 kbit/s. */
const MIN_SENT_BYTES_PER_MS = 4;

export interface RawResponse {
  status: number;
  data: unknown;
}

/** Returns the parsed body of a successful response, and throws an AppError for any other. */
export function parseResponse<Result>(response: RawResponse, schema: z.ZodType<Result>): Result {
  if (response.status >= 300) throw convertErrorResponse(response);
  const result = schema.safeParse(response.status === 204 ? undefined : response.data);
  // A captive portal answers 200 with its own page.
  if (!result.success) throw new AppError('network_unavailable', `status ${response.status} has an unexpected body`);
  return result.data;
}

/** Trusts only an error in the server's own format: a bare 401 or 403 may come from a proxy. */
export function convertErrorResponse({ status, data }: RawResponse): AppError {
  const error = errorResponseSchema.safeParse(data).data?.error;
  if (error && error.code !== 'internal_error') return new AppError(error.code, error.message);
  return new AppError('service_unavailable', `request failed with status ${status}`);
}

/** Returns `text` itself if it is not JSON, as axios does. */
export function decodeJsonBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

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
