import type { ErrorCode } from '@site-inspection/domain/errors';
import type { ApiClient } from '../api/api-client';
import type { CoreServices } from '../services/core-services';
import { openChangeSocket } from './change-socket';
import { MediaCache } from './media-cache';
import { discardNotSent, type IdReplacements, retryNotSent } from './not-sent';
import type { RecordChange } from './record-change';
import { type NewMedia, recoverInterruptedSaves, saveMedia } from './save-media';
import { createSyncLoop } from './sync-loop';
import { UploadQueue } from './upload-queue';
import type { WorkItem } from './work-items';
import { openSyncContext, type SyncContext } from './workspace-state';
import { writeChanges } from './write-changes';

/** One user's access to one workspace. Writes resolve when they are stored on the phone, and sync follows. */
export interface WorkspaceClient extends SyncContext {
  media: MediaCache;
  uploadQueue: UploadQueue;
  /** The only way to change project content. All of `changes` are stored, or none. */
  writeChanges: (changes: readonly RecordChange[]) => Promise<void>;
  saveMedia: (media: NewMedia) => Promise<void>;
  /** Ends every backoff and runs one cycle. Never rejects: the outcome is the store's `syncErrorCode`. */
  syncNow: () => Promise<void>;
  retryNotSent: (projectReplacements?: IdReplacements) => Promise<void>;
  discardNotSent: (item: WorkItem) => Promise<void>;
  /** Aborts requests and timers, and waits for running writes. */
  stopSync: () => Promise<void>;
}

interface WorkspaceClientOptions {
  services: CoreServices;
  api: ApiClient;
  workspaceId: string;
  isTransferAllowed: () => boolean;
  /** Called once per sync cycle that rolled back work, and per upload that failed permanently, with the codes. */
  onRejected: (codes: ErrorCode[]) => void;
}

export async function openWorkspaceClient({
  services,
  api,
  workspaceId,
  isTransferAllowed,
  onRejected,
}: WorkspaceClientOptions): Promise<WorkspaceClient> {
  const controller = new AbortController();
  const context = await openSyncContext(services, api, workspaceId, controller.signal);
  await recoverInterruptedSaves(context);

  const uploadQueue = new UploadQueue(context, isTransferAllowed, onRejected);
  const { runSync, syncToVersion, waitUntilIdle } = createSyncLoop(context, onRejected);
  const reconnectSocket = openChangeSocket(context, { onConnect: () => void syncNow(), runSync, syncToVersion });

  function syncNow(): Promise<void> {
    reconnectSocket();
    uploadQueue.retryNow();
    return runSync();
  }

  async function syncAfter(write: Promise<void>): Promise<void> {
    await write;
    void runSync();
  }

  void syncNow();
  return {
    ...context,
    media: new MediaCache(context, uploadQueue),
    uploadQueue,
    syncNow,
    writeChanges: (changes) => syncAfter(writeChanges(context, changes)),
    saveMedia: (media) => syncAfter(saveMedia(context, media)),
    discardNotSent: (item) => syncAfter(discardNotSent(context, item)),
    async retryNotSent(projectReplacements = new Map()) {
      // After rejoining, the records that the entries refer to must be pulled first.
      await runSync();
      await retryNotSent(context, projectReplacements);
      await syncNow();
    },
    async stopSync() {
      controller.abort();
      await Promise.all([waitUntilIdle(), uploadQueue.waitUntilIdle()]);
    },
  };
}
