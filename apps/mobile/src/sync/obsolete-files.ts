import type { SyncContext } from './workspace-state';

/**
 * Deletes the files that a committed batch made obsolete. A URI that ends with a slash is a directory. It reports a
 * failure and never rejects, because the user's change is already stored.
 */
export async function deleteObsoleteFiles({ services }: SyncContext, uris: readonly string[]): Promise<void> {
  for (const uri of uris) {
    try {
      await (uri.endsWith('/') ? services.files.deleteDirectory(uri) : services.files.deleteFile(uri));
    } catch (error) {
      services.monitoring.reportError(error);
    }
  }
}
