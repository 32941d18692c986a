import type { z } from 'zod';
import type { NetworkService } from '../services/network';
import { parseResponse } from './http-errors';
import { runTransfer } from './run-transfer';

const API_TIMEOUT_MS = 10_000;

export interface JsonRequest<Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  query?: object;
  body?: object;
  /** `z.void()` for a 204 response. */
  responseSchema: z.ZodType<Result>;
  /** A large request has no 10 s deadline: it fails only when it stalls. */
  isLarge?: boolean;
  signal?: AbortSignal;
}

/** Sends one request. Use it directly only for routes that need no session. */
export async function sendJsonRequest<Result>(
  network: NetworkService,
  request: JsonRequest<Result>,
  headers: Record<string, string> = {},
): Promise<Result> {
  const response = await runTransfer(request.signal, (signal, reportProgress) =>
    network.http.request<unknown>({
      method: request.method,
      url: network.apiUrl + request.path,
      params: request.query,
      data: request.body,
      headers,
      signal,
      validateStatus: null,
      ...(request.isLarge
        ? { onUploadProgress: ({ loaded }) => reportProgress(loaded), onDownloadProgress: () => reportProgress() }
        : { timeout: API_TIMEOUT_MS }),
    }),
  );
  return parseResponse(response, request.responseSchema);
}
