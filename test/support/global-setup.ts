import { startTestServer } from './test-server';

/** Migrates one database, which each test file then clones. Returns the teardown function. */
export default async function createTemplateDatabase(): Promise<() => Promise<void>> {
  const server = await startTestServer();
  await server.stopListening();
  process.env.TEMPLATE_DATABASE_NAME = server.databaseName;
  return server.deleteData;
}
