import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { ServerContext } from '../context';
import type { JobQueue } from './job';
import type { Worker } from './worker';

/** The delays double from 2 s, so the last retry runs after about 9 hours. */
const RETRY_OPTIONS = { retryLimit: 14, retryDelay: 2, retryBackoff: true };

interface JobRunner extends JobQueue {
  startWorkers: (context: ServerContext, workers: readonly Worker[]) => Promise<void>;
  stopWorkers: () => Promise<void>;
}

export function createJobRunner(databaseUrl: string, logger: Logger): JobRunner {
  const boss = new PgBoss({ connectionString: databaseUrl, max: 2 });
  const workerIdsByName = new Map<string, string>();
  boss.on('error', (error) => logger.error({ err: error }, 'job queue error'));

  async function startWorker(context: ServerContext, { name, schedule, runJob }: Worker): Promise<void> {
    await boss.createQueue(name, { name, ...RETRY_OPTIONS });
    if (schedule) await boss.schedule(name, schedule);
    const workerId = await boss.work(name, async (jobs) => {
      try {
        for (const job of jobs) await runJob(context, job.data);
      } catch (error) {
        logger.error({ err: error, job: name }, 'job failed');
        throw error;
      } finally {
        wakeWorker(name);
      }
    });
    workerIdsByName.set(name, workerId);
  }

  /** Makes the worker fetch the next job now instead of after its polling interval. */
  function wakeWorker(name: string): void {
    const workerId = workerIdsByName.get(name);
    if (workerId) boss.notifyWorker(workerId);
  }

  return {
    async enqueueJob({ name }, payload) {
      await boss.send(name, payload);
      wakeWorker(name);
    },
    async startWorkers(context, workers) {
      await boss.start();
      for (const worker of workers) await startWorker(context, worker);
    },
    stopWorkers: () => boss.stop({ timeout: 10_000 }),
  };
}
