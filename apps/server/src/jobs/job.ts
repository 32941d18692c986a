import type { z } from 'zod';

/** Identifies a queue and its payload. */
export interface JobType<Payload extends object> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

export interface JobQueue {
  /** Stores the job. A job that throws is retried with exponential backoff. */
  enqueueJob: <Payload extends object>(jobType: JobType<Payload>, payload: Payload) => Promise<void>;
}
