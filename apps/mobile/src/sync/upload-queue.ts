import { createStore } from 'zustand/vanilla';
import type { Upload } from '../database/tables';
import type { RejectionListener } from './pull';
import { computeRetryDelayMs } from './retry-delay';
import { hasFailedPermanently, prepareOriginal, sendOriginal, updateUpload } from './upload-steps';
import { classifyFailure, type SyncContext } from './workspace-state';

const MAX_PARALLEL_UPLOAD_COUNT = 3;

export interface UploadActivity {
  /** The sent fraction of each running upload. */
  progressById: Readonly<Record<string, number | undefined>>;
  /** When each failed upload is tried again. */
  retryTimesById: Readonly<Record<string, number | undefined>>;
}

/** Prepares one captured file at a time, and uploads a few at a time once the server has their records. */
export class UploadQueue {
  readonly activity = createStore<UploadActivity>(() => ({ progressById: {}, retryTimesById: {} }));
  private readonly preparations = new Map<string, Promise<void>>();
  private readonly transfers = new Map<string, Promise<void>>();
  private readonly preparationCounts = new Map<string, number>();
  private readonly failureCounts = new Map<string, number>();
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(
    private readonly context: SyncContext,
    private readonly isTransferAllowed: () => boolean,
    private readonly onRejected: RejectionListener,
  ) {
    // One batch updates the state table by table, so the queue reads it only after the whole batch.
    context.store.subscribe((state, previous) => {
      if (state.uploads !== previous.uploads || state.outbox !== previous.outbox)
        void Promise.resolve().then(() => this.startTasks());
    });
    context.signal.addEventListener('abort', () => this.clearBackoff());
  }

  /** Ends every backoff and starts what can run. */
  retryNow(): void {
    this.clearBackoff();
    this.startTasks();
  }

  /** Resolves when the file of upload `id` is not being replaced by its original. */
  async waitForPreparation(id: string): Promise<void> {
    await this.preparations.get(id);
  }

  /** Resolves when no task is running. Uploads that wait for a retry or a connection do not count. */
  async waitUntilIdle(): Promise<void> {
    this.startTasks();
    while (this.preparations.size + this.transfers.size > 0) {
      await Promise.all([...this.preparations.values(), ...this.transfers.values()]);
    }
  }

  private startTasks(): void {
    if (this.context.signal.aborted) return;
    const { uploads, outbox, failedMutations } = this.context.store.getState();
    const candidates = [...uploads.values()].filter((upload) => this.isRunnable(upload)).sort(compareUploads);
    if (candidates.length === 0) return;
    const unsentCreates = [...outbox.values(), ...failedMutations.values()].filter(
      ({ mutation }) => mutation.operation === 'create',
    );
    const unsentRecordIds = new Set(unsentCreates.map(({ mutation }) => mutation.record_id));

    for (const upload of candidates) {
      const { id, sha256 } = upload;
      if (sha256 === null) {
        if (this.preparations.size === 0) this.startPreparation(upload);
      } else if (
        this.transfers.size < MAX_PARALLEL_UPLOAD_COUNT &&
        !unsentRecordIds.has(id) &&
        this.isTransferAllowed()
      ) {
        this.trackTask(
          this.transfers,
          id,
          sendOriginal(this.context, upload, sha256, (fraction) => this.setProgress(id, fraction)),
        );
      }
    }
  }

  private startPreparation(upload: Upload): void {
    const attemptCount = (this.preparationCounts.get(upload.id) ?? 0) + 1;
    this.preparationCounts.set(upload.id, attemptCount);
    this.trackTask(this.preparations, upload.id, prepareOriginal(this.context, upload, attemptCount));
  }

  private isRunnable(upload: Upload): boolean {
    if (upload.upload_state === 'done' || hasFailedPermanently(upload)) return false;
    return !this.preparations.has(upload.id) && !this.transfers.has(upload.id) && !this.retryTimers.has(upload.id);
  }

  private trackTask(tasks: Map<string, Promise<void>>, id: string, task: Promise<void>): void {
    const trackedTask = task
      .catch((error: unknown) => this.handleFailure(id, error))
      .catch(this.context.services.monitoring.reportError)
      .finally(() => {
        tasks.delete(id);
        this.setProgress(id, undefined);
        this.startTasks();
      });
    tasks.set(id, trackedTask);
  }

  private async handleFailure(id: string, error: unknown): Promise<void> {
    // A task also fails if the user deletes its file while it runs.
    if (this.context.signal.aborted || !this.context.store.getState().uploads.has(id)) return;
    const failureCount = (this.failureCounts.get(id) ?? 0) + 1;
    const delayMs = computeRetryDelayMs(failureCount);
    const timer = setTimeout(() => {
      this.retryTimers.delete(id);
      this.startTasks();
    }, delayMs);
    this.failureCounts.set(id, failureCount);
    this.retryTimers.set(id, timer);
    const retryTime = this.context.services.clock.getTime() + delayMs;
    this.activity.setState(({ retryTimesById }) => ({ retryTimesById: { ...retryTimesById, [id]: retryTime } }));
    const failure = { upload_state: 'failed', error_code: classifyFailure(this.context, error) } as const;
    const isUpdated = await updateUpload(this.context, id, failure);
    if (isUpdated && hasFailedPermanently(failure)) this.onRejected([failure.error_code]);
  }

  private setProgress(id: string, fraction: number | undefined): void {
    const { [id]: _previousFraction, ...others } = this.activity.getState().progressById;
    this.activity.setState({ progressById: this.transfers.has(id) ? { ...others, [id]: fraction } : others });
  }

  private clearBackoff(): void {
    for (const timer of this.retryTimers.values()) clearTimeout(timer);
    this.retryTimers.clear();
    this.failureCounts.clear();
    this.activity.setState({ retryTimesById: {} });
  }
}

/** Reports first, because a link waits for its PDF; then oldest first. */
function compareUploads(a: Upload, b: Upload): number {
  return Number(b.table_name === 'reports') - Number(a.table_name === 'reports') || a.created_at - b.created_at;
}
