import { errorResponseSchema } from '@site-inspection/domain/errors';
import type supertest from 'supertest';

/** Returns `success`, or the error code of the response. */
export async function getOutcome(request: PromiseLike<supertest.Response>): Promise<string> {
  const response = await request;
  return response.ok ? 'success' : errorResponseSchema.parse(response.body).error.code;
}

/** Sends `requestCount` requests at once, and returns how often each outcome occurred. */
export async function countOutcomes(
  requestCount: number,
  sendRequest: (index: number) => PromiseLike<supertest.Response>,
): Promise<Record<string, number>> {
  const requests = Array.from({ length: requestCount }, (_item, index) => getOutcome(sendRequest(index)));
  const counts: Record<string, number> = {};
  for (const outcome of await Promise.all(requests)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
