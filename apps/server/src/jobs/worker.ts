import type { ServerContext } from '../context';
import type { JobType } from './job';

export interface Worker {
  name: string;
  /** A cron expression in UTC. One server instance runs each occurrence. */
  schedule?: string;
  runJob: (context: ServerContext, payload: unknown) => Promise<void>;
}

export function defineWorker<Payload extends object>(
  jobType: JobType<Payload>,
  runJob: (context: ServerContext, payload: Payload) => Promise<void>,
): Worker {
  return { name: jobType.name, runJob: (context, payload) => runJob(context, jobType.payloadSchema.parse(payload)) };
}

export function defineNightlyWorker(name: string, runJob: (context: ServerContext) => Promise<void>): Worker {
  return { name, schedule: '0 3 * * *', runJob };
}
