import { z } from 'zod';
import { runSimulation, startDeployment, stopDeployment } from './run-simulation';

const countSchema = z.coerce.number('usage: npm run test:simulation -- [seedCount] [firstSeed]').int().min(1);
const seedCount = countSchema.default(50).parse(process.argv[2]);
const firstSeed = countSchema.default(1).parse(process.argv[3]);

const deployment = await startDeployment();
const failedSeeds: number[] = [];
let isInterrupted = false;
let runCount = 0;
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => (isInterrupted = true));

for (; runCount < seedCount && !isInterrupted; runCount += 1) {
  const seed = firstSeed + runCount;
  const startTime = Date.now();
  try {
    await runSimulation(deployment, seed);
    console.log(`seed ${seed} passed in ${Date.now() - startTime} ms`);
  } catch (error) {
    failedSeeds.push(seed);
    console.error(`seed ${seed} failed: ${error instanceof Error ? error.stack : String(error)}`);
  }
}
await stopDeployment(deployment);
console.log(`${runCount - failedSeeds.length} of ${seedCount} seeds passed`);
process.exit(failedSeeds.length > 0 || isInterrupted ? 1 : 0);
