import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import {
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { buildAccountKeyPrefix } from '@/session/accountStorage';
import { getSession } from '@/session/store';

import { changesStoredData, createCacheSerializer, isPersistable } from './cacheSerialization';
import { getErrorStatus } from './errors';
import type { Session } from './generated';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** `pinned` data is stored ahead of all other data; `none` is never stored. */
      persistence?: 'pinned' | 'none';
      /** Only a moderator's write can change the data. */
      isModeratorContent?: boolean;
    };
  }
}

const STALE_TIME_MS = 30_000;
/** Lets a response render before it is stored. */
const SAVE_DELAY_MS = 1_000;
/** Change this when a response type changes so that a cached copy would no longer render. */
const CACHE_VERSION = '1';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      // The persisted copy is bounded by size in `createCacheSerializer`, not by age.
      gcTime: Infinity,
      // A request is the best test of the connection, so none is paused while offline.
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failureCount, error) =>
        failureCount < 1 && onlineManager.isOnline() && (getErrorStatus(error) ?? 500) >= 500,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Marks as stale every query that the user's write may have changed, and refetches those in use. */
export function invalidateAfterWrite(): void {
  const isModerator = getSession()?.user.role === 'moderator';
  void queryClient.invalidateQueries({
    predicate: ({ meta }) => isModerator || !meta?.isModeratorContent,
  });
}

let activePersistence: { persister: Persister; unsubscribe(): void } | undefined;

export function stopCachePersistence(): void {
  activePersistence?.unsubscribe();
  activePersistence = undefined;
}

/** Calls `saveCache` once for all the changes within SAVE_DELAY_MS of the first. */
function subscribeToDataChanges(saveCache: () => Promise<void>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (timer !== undefined || !changesStoredData(event)) return;
    timer = setTimeout(() => {
      timer = undefined;
      void saveCache();
    }, SAVE_DELAY_MS);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

export function buildCacheKey(session: Session | null): string {
  return `${buildAccountKeyPrefix(session)}queries`;
}

/** Replaces the cache's content with what is stored for `session`, and keeps that copy current. */
export async function switchQueryCache(session: Session | null): Promise<void> {
  stopCachePersistence();
  void queryClient.resetQueries();
  const key = buildCacheKey(session);
  // A throttled write or a slow read can finish after the next account change.
  const isCurrentAccount = (): boolean => key === buildCacheKey(getSession());
  const isWritable = (): boolean =>
    isCurrentAccount() && activePersistence?.persister === persister;
  const persister = createAsyncStoragePersister({
    key,
    serialize: createCacheSerializer(),
    throttleTime: 0,
    storage: {
      getItem: () => AsyncStorage.getItem(key).then((value) => (isCurrentAccount() ? value : null)),
      setItem: (_, value) => (isWritable() ? AsyncStorage.setItem(key, value) : undefined),
      removeItem: () => AsyncStorage.removeItem(key),
    },
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };
  // A cache that cannot be read has been removed by the time this rejects.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);
  if (isCurrentAccount()) {
    stopCachePersistence();
    const dehydrateOptions = { shouldDehydrateQuery: isPersistable };
    const unsubscribe = subscribeToDataChanges(() =>
      persistQueryClientSave({ ...options, dehydrateOptions }),
    );
    activePersistence = { persister, unsubscribe };
  }
}
