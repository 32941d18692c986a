import {
  workspaceListSchema,
  type WorkspaceSummary,
  workspaceSummarySchema,
} from '@site-inspection/domain/api/workspaces';
import type { ErrorCode } from '@site-inspection/domain/errors';
import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/api-client';
import type { CoreServices } from '../services/core-services';
import type { ConnectionType } from '../services/network';
import { definePreference, type Preferences } from './preferences';
import { listNotSentItems } from './work-items';
import { openWorkspaceClient, type WorkspaceClient } from './workspace-client';
import { classifyFailure } from './workspace-state';

export const WIFI_ONLY_PREFERENCE = definePreference('upload-on-wifi-only', z.boolean(), false);

/** `isMember` is false for a former workspace, which is kept while it has work in "Not sent". */
const knownWorkspaceSchema = workspaceSummarySchema.extend({ isMember: z.boolean() });
const WORKSPACES_PREFERENCE = definePreference('workspaces', z.array(knownWorkspaceSchema).nullable(), null);

type KnownWorkspace = z.infer<typeof knownWorkspaceSchema>;

export type OpenWorkspace = KnownWorkspace & { client: WorkspaceClient };

export interface AccountState {
  /** Null until the list has been fetched once on this phone. */
  workspaces: readonly OpenWorkspace[] | null;
  /** Why the last fetch of the list failed. */
  listErrorCode: ErrorCode | null;
  /** Replaced after each sync cycle that rolled back work, and after each upload that failed permanently. */
  lastRejection: { codes: ErrorCode[] } | null;
}

/** Keeps every workspace of one signed-in user open and syncing. */
export class AccountClient {
  readonly store = createStore<AccountState>(() => ({ workspaces: null, listErrorCode: null, lastRejection: null }));
  private readonly runExclusive = pLimit(1);
  private readonly controller = new AbortController();

  constructor(
    private readonly services: CoreServices,
    readonly api: ApiClient,
    readonly preferences: Preferences,
    private readonly connection: StoreApi<ConnectionType>,
  ) {}

  /** Opens the workspaces that this phone knows, with no request. Only a first sign-in waits for the list. */
  async openWorkspaces(): Promise<void> {
    const workspaces = this.preferences.getValue(WORKSPACES_PREFERENCE);
    if (workspaces) await this.runExclusive(() => this.setWorkspaces(workspaces));
    else await this.refreshWorkspaces();
  }

  /** Opens a workspace that the user has just created or joined. */
  addWorkspace(summary: WorkspaceSummary): Promise<void> {
    return this.runExclusive(() =>
      this.setWorkspaces([
        ...this.listWorkspaces().filter(({ id }) => id !== summary.id),
        { ...summary, isMember: true },
      ]),
    );
  }

  /** Never rejects: the outcome is the store's `listErrorCode`. */
  async refreshWorkspaces(): Promise<void> {
    try {
      await this.runExclusive(() => this.fetchWorkspaces());
      this.store.setState({ listErrorCode: null });
    } catch (error) {
      this.store.setState({ listErrorCode: classifyFailure({ services: this.services }, error) });
    }
  }

  async syncAll(): Promise<void> {
    await Promise.all([this.refreshWorkspaces(), ...this.listWorkspaces().map(({ client }) => client.syncNow())]);
  }

  listWorkspaces(): readonly OpenWorkspace[] {
    return this.store.getState().workspaces ?? [];
  }

  /** Whether the connection and the "Upload on Wi-Fi only" setting allow large transfers now. */
  isTransferAllowed(): boolean {
    const connectionType = this.connection.getState();
    return this.preferences.getValue(WIFI_ONLY_PREFERENCE) ? connectionType === 'wifi' : connectionType !== 'none';
  }

  async stopSync(): Promise<void> {
    this.controller.abort();
    await this.runExclusive(() => Promise.all(this.listWorkspaces().map(({ client }) => client.stopSync())));
  }

  private async fetchWorkspaces(): Promise<void> {
    const { workspaces } = await this.api.sendRequest({
      method: 'get',
      path: '/workspaces',
      responseSchema: workspaceListSchema,
      signal: this.controller.signal,
    });
    const knownWorkspaces: KnownWorkspace[] = workspaces.map((summary) => ({ ...summary, isMember: true }));
    for (const former of this.listWorkspaces().filter(({ id }) => !workspaces.some((summary) => summary.id === id))) {
      // This cycle gets `not_a_member`, which moves the unsent work to "Not sent" and removes the rest.
      await former.client.syncNow();
      const state = former.client.store.getState();
      if (state.syncErrorCode !== 'not_a_member' || listNotSentItems(state).length > 0)
        knownWorkspaces.push({ ...former, isMember: false });
      else await former.client.stopSync();
    }
    await this.setWorkspaces(knownWorkspaces);
  }

  private async setWorkspaces(knownWorkspaces: readonly KnownWorkspace[]): Promise<void> {
    if (this.controller.signal.aborted) return;
    const workspaces: OpenWorkspace[] = [];
    for (const workspace of knownWorkspaces) {
      const client =
        this.listWorkspaces().find(({ id }) => id === workspace.id)?.client ?? (await this.openClient(workspace.id));
      workspaces.push({ ...workspace, client });
    }
    this.preferences.setValue(
      WORKSPACES_PREFERENCE,
      workspaces.map(({ client: _client, ...workspace }) => workspace),
    );
    this.store.setState({ workspaces });
  }

  private async openClient(workspaceId: string): Promise<WorkspaceClient> {
    const client = await openWorkspaceClient({
      services: this.services,
      api: this.api,
      workspaceId,
      isTransferAllowed: () => this.isTransferAllowed(),
      onRejected: (codes) => this.store.setState({ lastRejection: { codes } }),
    });
    client.store.subscribe((state, previous) => {
      const hasMembershipChanged =
        (state.syncErrorCode === 'not_a_member') !== (previous.syncErrorCode === 'not_a_member');
      if (hasMembershipChanged) void this.refreshWorkspaces();
    });
    return client;
  }
}
