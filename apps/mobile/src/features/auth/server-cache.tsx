import { type ErrorCode, getErrorCode } from '@site-inspection/domain/errors';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider, type PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';
import type { z } from 'zod';
import type { JsonRequest } from '../../api/json-request';
import { useServices } from '../../services/context';
import { useRuntime } from '../shell/runtime-context';
import { useForegroundEffect } from '../shell/use-foreground-effect';
import { useAccount } from './account-context';

/** Change this when the shape of a cached response changes. */
const CACHE_VERSION = '1';

export function getServerCacheKey(userId: string): string {
  return `server-cache.${userId}`;
}

/** Keeps the responses behind members, invitations, plans and links, so that their screens work offline. */
export function ServerCacheProvider({ children }: { children: ReactNode }): ReactNode {
  const { storage } = useServices();
  const { connection, sessions } = useRuntime();
  const { user } = useAccount();
  const [client] = useState(
    () => new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: 'always', gcTime: Infinity } } }),
  );
  const [persistOptions] = useState<PersistQueryClientProviderProps['persistOptions']>(() => ({
    persister: createAsyncStoragePersister({ storage, key: getServerCacheKey(user.id) }),
    maxAge: Infinity,
    buster: CACHE_VERSION,
    // By default a query whose last refetch failed is not stored, which offline is every query.
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  }));

  useForegroundEffect(() => void client.invalidateQueries());
  useEffect(
    () => connection.subscribe((connectionType) => connectionType !== 'none' && void client.invalidateQueries()),
    [connection, client],
  );
  useEffect(
    () =>
      sessions.store.subscribe((state, previous) => {
        if (previous.isExpired && !state.isExpired && state.session) void client.invalidateQueries();
      }),
    [sessions, client],
  );

  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}

export interface ServerQuery<Result> {
  /** The last response, possibly from before a restart. Undefined if there has been none. */
  data: Result | undefined;
  /** Why the last fetch failed. `data` may be present too. */
  errorCode: ErrorCode | null;
  refetch: () => Promise<unknown>;
}

/** Fetches `GET path` on mount, on foreground, on reconnect, after signing in again and after each server command. */
export function useServerQuery<Result>(
  path: string,
  responseSchema: z.ZodType<Result>,
  query?: object,
): ServerQuery<Result> {
  const { api } = useAccount().account;
  const { data, error, refetch } = useQuery({
    queryKey: [path, query],
    queryFn: ({ signal }) => api.sendRequest({ method: 'get', path, query, responseSchema, signal }),
  });
  return { data, errorCode: error ? getErrorCode(error) : null, refetch };
}

/** Returns a function that sends a request which changes server state, then refetches the visible queries. */
export function useServerCommand(): <Result>(request: JsonRequest<Result>) => Promise<Result> {
  const { api } = useAccount().account;
  const client = useQueryClient();
  return async (request) => {
    const result = await api.sendRequest(request);
    await client.invalidateQueries();
    return result;
  };
}
