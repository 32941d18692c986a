import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DAY_MS } from '@site-inspection/domain/clock';
import type { Logger } from 'pino';
import { hasSystemErrorCode } from '../../system-errors';

const DIRECTORY_PREFIX = 'site-inspection-upload-';

export function createUploadDirectory(): Promise<string> {
  return mkdtemp(path.join(tmpdir(), DIRECTORY_PREFIX));
}

/** Deletes what killed processes left. A newer directory may belong to another instance's running upload. */
export async function deleteStaleUploadDirectories(logger: Logger): Promise<void> {
  for (const name of await readdir(tmpdir())) {
    if (!name.startsWith(DIRECTORY_PREFIX)) continue;
    const directory = path.join(tmpdir(), name);
    try {
      if ((await stat(directory)).mtimeMs < Date.now() - DAY_MS) await rm(directory, { recursive: true });
    } catch (error) {
      if (!hasSystemErrorCode(error, 'ENOENT')) logger.warn({ err: error }, 'stale upload directory was not deleted');
    }
  }
}
