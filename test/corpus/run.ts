import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const [directory, ...vitestArguments] = process.argv.slice(2);
// npm runs scripts in the repository root; INIT_CWD is where the command was typed.
const corpusDirectory = directory && resolve(process.env.INIT_CWD ?? '.', directory);
if (!corpusDirectory || !existsSync(corpusDirectory)) {
  console.error('Usage: npm run test:corpus -- <existing directory> [Vitest arguments]');
  process.exit(2);
}

const { status, error } = spawnSync(
  process.execPath,
  ['node_modules/vitest/vitest.mjs', 'run', '--config', 'test/corpus/vitest.config.mts', ...vitestArguments],
  { stdio: 'inherit', env: { ...process.env, CORPUS_DIRECTORY: corpusDirectory } },
);
if (error) throw error;
process.exit(status ?? 1);
