import type { Session } from '@site-inspection/domain/api/auth';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { ApiClient } from '../api/api-client';
import { SessionManager } from '../api/session-manager';
import type { CoreServices } from '../services/core-services';
import type { ConnectionType } from '../services/network';
import { AccountClient } from './account-client';
import { loadPreferences } from './preferences';

/** The app without its screens: the session and the signed-in account. The background task shares it. */
export class Runtime {
  readonly sessions: SessionManager;
  readonly account = createStore<{ client: AccountClient | null }>(() => ({ client: null }));
  /** Assumes a metered connection until the system reports. */
  readonly connection = createStore<ConnectionType>(() => 'cellular');
  private readonly runExclusive = pLimit(1);
  private startup: Promise<void> | null = null;
  private stopWatchingConnection: (() => void) | null = null;

  constructor(private readonly services: CoreServices) {
    this.sessions = new SessionManager(services);
  }

  /** Restores the stored session with no request. Later calls share the first, unless it failed. */
  startRuntime(): Promise<void> {
    this.stopWatchingConnection ??= this.services.network.watchConnection((connectionType) => {
      const hasChanged = connectionType !== this.connection.getState();
      this.connection.setState(connectionType);
      if (hasChanged && connectionType !== 'none') void this.syncAll();
    });
    this.startup ??= this.runExclusive(async () => {
      await this.sessions.loadSession();
      await this.openAccount();
    }).catch((error: unknown) => {
      this.startup = null;
      throw error;
    });
    return this.startup;
  }

  /** Signs in. A new session of the current user keeps the open account, so its screens stay as they are. */
  startSession(session: Session): Promise<void> {
    return this.runExclusive(async () => {
      if (this.account.getState().client?.api.userId !== session.user.id) await this.closeAccount();
      await this.sessions.saveSession(session);
      await this.openAccount();
    });
  }

  /** Signs out on this phone. The account's databases and files stay for its next sign-in. */
  endSession(): Promise<void> {
    return this.runExclusive(async () => {
      await this.closeAccount();
      await this.sessions.clearSession();
    });
  }

  /** Resolves when every workspace has run a sync cycle and has no upload that can proceed. */
  async syncAll(): Promise<void> {
    const { client } = this.account.getState();
    if (!client) return;
    await client.syncAll();
    await Promise.all(client.listWorkspaces().map((workspace) => workspace.client.uploadQueue.waitUntilIdle()));
  }

  async stopRuntime(): Promise<void> {
    this.stopWatchingConnection?.();
    await this.runExclusive(() => this.closeAccount());
  }

  private async openAccount(): Promise<void> {
    const { session } = this.sessions.store.getState();
    if (!session) return;
    if (!this.account.getState().client) {
      const api = new ApiClient(this.services, this.sessions, session.user.id);
      const client = new AccountClient(
        this.services,
        api,
        await loadPreferences(this.services, api.userId),
        this.connection,
      );
      await client.openWorkspaces();
      this.account.setState({ client });
    }
    void this.syncAll();
  }

  private async closeAccount(): Promise<void> {
    const { client } = this.account.getState();
    this.account.setState({ client: null });
    await client?.stopSync();
  }
}
