import { afterAll, expect, onTestFinished, test } from 'vitest';
import { runSimulation, startDeployment, stopDeployment } from './simulation/run-simulation';

const SEEDS = [1, 2, 3, 4, 5, 6];

/** Only a transaction that has locked and written nothing sees the rows, so a push treats every mutation as new. */
const DISABLE_DEDUPLICATION_SQL = `
  ALTER TABLE processed_mutations DROP CONSTRAINT processed_mutations_pkey;
  ALTER TABLE processed_mutations RENAME TO stored_mutations;
  CREATE VIEW processed_mutations AS
    SELECT * FROM stored_mutations WHERE pg_current_xact_id_if_assigned() IS NULL;`;

const deployment = await startDeployment();
afterAll(() => stopDeployment(deployment));

test.each(SEEDS)('four phones lose and duplicate nothing under faults, with seed %i', async (seed) => {
  await expect(runSimulation(deployment, seed)).resolves.toBeUndefined();
});

test('the simulation fails if the server does not deduplicate mutations', { timeout: 180_000 }, async () => {
  const brokenDeployment = await startDeployment();
  onTestFinished(() => stopDeployment(brokenDeployment));
  await brokenDeployment.server.context.database.raw(DISABLE_DEDUPLICATION_SQL);

  async function runSeeds(): Promise<void> {
    for (let seed = 1; seed <= 20; seed += 1) await runSimulation(brokenDeployment, seed);
  }

  await expect(runSeeds()).rejects.toThrow('a duplicate record');
});
