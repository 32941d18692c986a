import { mkdir } from 'node:fs/promises';

/** Builds what the server sends under `/assets` into `outputDirectory`. */
export async function buildAssets(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
}
