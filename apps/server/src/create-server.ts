import type { Server as HttpServer, RequestListener } from 'node:http';
import type { ServerContext, ServerDependencies } from './context';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { deleteStaleUploadDirectories } from './features/media/upload-directories';
import { startRealtime } from './features/realtime/realtime';
import { ROUTES, WORKERS } from './features/registry';
import { createHttpApp } from './http/app';
import { createJobRunner } from './jobs/job-runner';

export interface Server {
  context: ServerContext;
  handleRequest: RequestListener;
  /** Accepts WebSocket connections on `httpServer`. */
  attachSockets: (httpServer: HttpServer) => void;
  closeSockets: () => Promise<void>;
  /** Waits for running jobs, then closes the database connections. */
  releaseResources: () => Promise<void>;
}

/** Migrates the database and starts the job workers. `startListening` serves the result over HTTP. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const { settings, logger } = dependencies;
  const database = connectDatabase(settings.databaseUrl, logger);
  const jobs = createJobRunner(settings.databaseUrl, logger);
  const context: ServerContext = { ...dependencies, database, jobs };

  await migrateDatabase(database);
  await deleteStaleUploadDirectories(logger);
  await jobs.startWorkers(context, WORKERS);
  const realtime = await startRealtime(context);

  return {
    context,
    handleRequest: createHttpApp(context, ROUTES),
    ...realtime,
    async releaseResources() {
      await jobs.stopWorkers();
      await database.destroy();
    },
  };
}
