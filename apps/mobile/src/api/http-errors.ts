import { AppError, errorResponseSchema } from '@site-inspection/domain/errors';
import type { z } from 'zod';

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
