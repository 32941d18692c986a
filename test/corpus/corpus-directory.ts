import { join } from 'node:path';

/** Returns the absolute path of `relativePath` in the directory that was given to `npm run test:corpus`. */
export function getCorpusPath(relativePath: string): string {
  const directory = process.env.CORPUS_DIRECTORY;
  if (!directory) throw new Error('CORPUS_DIRECTORY is not set: run `npm run test:corpus -- <directory>`');
  return join(directory, relativePath);
}
