import { type Session, sessionSchema, type User } from '@site-inspection/domain/api/auth';
import { AppError, getErrorCode } from '@site-inspection/domain/errors';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { CoreServices } from '../services/core-services';
import { readJson } from '../services/key-value-storage';
import { sendJsonRequest } from './json-request';

const SESSION_KEY = 'session';

const sessionStateSchema = z.object({
  session: sessionSchema.nullable(),
  /** The server refused the refresh token. Local work goes on until the user signs in again. */
  isExpired: z.boolean(),
});

type SessionState = z.infer<typeof sessionStateSchema>;

/** Keeps the session in secure storage and refreshes its access token. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ session: null, isExpired: false }));
  private pendingRefresh: Promise<void> | null = null;

  constructor(private readonly services: Pick<CoreServices, 'secureStorage' | 'network'>) {}

  async loadSession(): Promise<void> {
    this.store.setState((await readJson(this.services.secureStorage, SESSION_KEY, sessionStateSchema)) ?? {});
  }

  async saveSession(session: Session): Promise<void> {
    await this.saveState({ session, isExpired: false });
  }

  async saveUser(user: User): Promise<void> {
    const { session } = this.store.getState();
    if (session?.user.id === user.id) await this.saveState({ session: { ...session, user } });
  }

  async clearSession(): Promise<void> {
    this.store.setState({ session: null, isExpired: false });
    await this.services.secureStorage.removeItem(SESSION_KEY);
  }

  /** Returns null unless `userId` is signed in, so one account never uses another's token. */
  findSession(userId: string): Session | null {
    const { session, isExpired } = this.store.getState();
    return session?.user.id === userId && !isExpired ? session : null;
  }

  getSession(userId: string): Session {
    const session = this.findSession(userId);
    if (!session) throw new AppError('session_expired', `user ${userId} has no valid session`);
    return session;
  }

  /** Replaces the access token of `staleSession`. Concurrent callers share one request. */
  async refreshSession(staleSession: Session): Promise<void> {
    if (this.store.getState().session?.access_token !== staleSession.access_token) return;
    this.pendingRefresh ??= this.requestRefresh(staleSession.refresh_token).finally(() => (this.pendingRefresh = null));
    await this.pendingRefresh;
  }

  private async saveState(state: Partial<SessionState>): Promise<void> {
    this.store.setState(state);
    await this.services.secureStorage.setItem(SESSION_KEY, JSON.stringify(this.store.getState()));
  }

  private async requestRefresh(refreshToken: string): Promise<void> {
    const isStillCurrent = (): boolean => this.store.getState().session?.refresh_token === refreshToken;
    try {
      const session = await sendJsonRequest(this.services.network, {
        method: 'post',
        path: '/auth/refresh',
        body: { refresh_token: refreshToken },
        responseSchema: sessionSchema,
      });
      if (isStillCurrent()) await this.saveSession(session);
    } catch (error) {
      if (getErrorCode(error) === 'session_expired' && isStillCurrent()) await this.saveState({ isExpired: true });
      throw error;
    }
  }
}
