import type {
  DehydratedState,
  InfiniteData,
  Query,
  QueryCacheNotifyEvent,
} from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { getErrorStatus } from './errors';

/** Android cannot read back an AsyncStorage entry over about 2 MB, and holds 6 MB in all. */
const MAX_CACHE_BYTES = 1_500_000;
const MAX_STORED_PAGES = 3;

type StoredQuery = DehydratedState['queries'][number];

interface SerializedQuery {
  json: string;
  byteCount: number;
}

/** Coordinates are never stored. */
function hasStorableData({ state, meta, queryKey }: Query): boolean {
  const [request] = queryKey as [{ query?: { lat?: number } }];
  return (
    state.data !== undefined && meta?.persistence !== 'none' && request.query?.lat === undefined
  );
}

/** Data stays stored after a failed refresh, unless the record is gone. */
export function isPersistable(query: Query): boolean {
  return hasStorableData(query) && getErrorStatus(query.state.error) !== 404;
}

/** False for the many events that leave the stored copy as it is, such as the start of a request. */
export function changesStoredData(event: QueryCacheNotifyEvent): boolean {
  if (!hasStorableData(event.query)) return false;
  if (event.type !== 'updated') return event.type === 'removed';
  return event.action.type === 'success' || !isPersistable(event.query);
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

function serializeQuery(query: StoredQuery): SerializedQuery {
  const json = JSON.stringify(trimQuery(query));
  return { json, byteCount: new TextEncoder().encode(json).length };
}

function buildVersionKey({ queryHash, state }: StoredQuery): string {
  return [queryHash, state.dataUpdatedAt, state.dataUpdateCount, state.isInvalidated].join();
}

/**
 * Returns a function that serializes the pinned queries and then the most recent ones, up to
 * MAX_CACHE_BYTES. It reuses the JSON of each query that is unchanged since its last call.
 */
export function createCacheSerializer(): (cache: PersistedClient) => string {
  let previousQueries = new Map<string, SerializedQuery>();
  return ({ buster, timestamp, clientState }) => {
    const queries = new Map<string, SerializedQuery>();
    let byteCount = 0;
    // Reversed first, so that the newer of two queries updated in one millisecond has priority.
    const candidates = [...clientState.queries]
      .reverse()
      .sort((a, b) => getPriority(b) - getPriority(a));
    for (const query of candidates) {
      const versionKey = buildVersionKey(query);
      const serialized = previousQueries.get(versionKey) ?? serializeQuery(query);
      if (serialized.byteCount > MAX_CACHE_BYTES) continue;
      byteCount += serialized.byteCount;
      if (byteCount > MAX_CACHE_BYTES) break;
      queries.set(versionKey, serialized);
    }
    previousQueries = queries;
    const queriesJson = [...queries.values()].map(({ json }) => json).join();
    return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":{"mutations":[],"queries":[${queriesJson}]}}`;
  };
}
