import type { DehydratedState, InfiniteData, Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { getErrorStatus } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** `pinned` data is stored ahead of all other data; `none` is never stored. */
    queryMeta: { persistence?: 'pinned' | 'none' };
  }
}

/** Android cannot read back an AsyncStorage entry over about 2 MB, and holds 6 MB in all. */
const MAX_CACHE_BYTES = 1_500_000;
const MAX_STORED_PAGES = 3;

type StoredQuery = DehydratedState['queries'][number];

/** Data stays stored after a failed refresh, unless the record is gone. Coordinates are never stored. */
export function isPersistable({ state, meta, queryKey }: Query): boolean {
  const [request] = queryKey as [{ query?: { lat?: number } }];
  return (
    state.data !== undefined &&
    getErrorStatus(state.error) !== 404 &&
    meta?.persistence !== 'none' &&
    request.query?.lat === undefined
  );
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function trimQuery(query: StoredQuery): StoredQuery {
  let { data } = query.state;
  if (isInfiniteData(data)) {
    data = {
      pages: data.pages.slice(0, MAX_STORED_PAGES),
      pageParams: data.pageParams.slice(0, MAX_STORED_PAGES),
    };
  }
  // An axios error holds the request's headers, the token among them.
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

function getPriority(query: StoredQuery): number {
  return query.meta?.persistence === 'pinned' ? Number.MAX_SAFE_INTEGER : query.state.dataUpdatedAt;
}

/** Serializes the pinned queries and then the most recent ones, up to MAX_CACHE_BYTES. */
export function serializeCache(cache: PersistedClient): string {
  const encoder = new TextEncoder();
  const candidates = cache.clientState.queries
    .map(trimQuery)
    .sort((a, b) => getPriority(b) - getPriority(a));
  const queries: StoredQuery[] = [];
  let byteCount = 0;
  for (const query of candidates) {
    byteCount += encoder.encode(JSON.stringify(query)).length;
    if (byteCount > MAX_CACHE_BYTES) break;
    queries.push(query);
  }
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}
