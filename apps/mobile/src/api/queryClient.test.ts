import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryMeta } from '@tanstack/react-query';

import { useSessionStore } from '@/session/store';

import type { Session } from './generated';
import {
  invalidateAfterWrite,
  queryClient,
  stopCachePersistence,
  switchQueryCache,
} from './queryClient';

/** Runs the query and waits for the throttled write that may follow. */
async function runQuery(name: string, queryFn: () => unknown, meta?: QueryMeta) {
  void queryClient.prefetchQuery({ queryKey: [name], queryFn, meta, staleTime: 0, retry: false });
  await jest.runAllTimersAsync();
}

async function restoreCache() {
  stopCachePersistence();
  queryClient.clear();
  await switchQueryCache(null);
}

beforeEach(async () => {
  jest.useFakeTimers();
  useSessionStore.setState({ session: null });
  await AsyncStorage.clear();
  await restoreCache();
  jest.mocked(AsyncStorage.setItem).mockClear();
});

afterEach(() => jest.useRealTimers());

describe('persistence', () => {
  test('the latest data of a query is restored', async () => {
    await runQuery('list', () => ['old']);
    await runQuery('list', () => ['new']);

    await restoreCache();

    expect(queryClient.getQueryData(['list'])).toEqual(['new']);
  });

  test('a record is dropped once it returns 404', async () => {
    await runQuery('record', () => 'text');
    await runQuery('record', () =>
      Promise.reject({ isAxiosError: true, response: { status: 404 } }),
    );

    await restoreCache();

    expect(queryClient.getQueryData(['record'])).toBeUndefined();
  });

  test('a query over the size limit does not displace the others', async () => {
    await runQuery('small', () => 'text');
    await runQuery('large', () => 'x'.repeat(2_000_000));

    await restoreCache();

    expect(queryClient.getQueriesData({})).toEqual([[['small'], 'text']]);
  });

  test('an unchanged query is not serialized again', async () => {
    const toJSON = jest.fn(() => 'text');
    await runQuery('first', () => ({ toJSON }));

    await runQuery('second', () => 'text');

    expect(AsyncStorage.setItem).toHaveBeenCalledTimes(2);
    expect(toJSON).toHaveBeenCalledTimes(1);
  });

  test.each<[string, () => unknown, QueryMeta]>([
    ['is pending', () => new Promise(() => undefined), {}],
    ['fails', () => Promise.reject(new Error('request failed')), {}],
    ['is never stored', () => 'text', { persistence: 'none' }],
  ])('a query that %s causes no write', async (_, queryFn, meta) => {
    await runQuery('query', queryFn, meta);

    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  });
});

test.each([
  ['member', [true, false]],
  ['moderator', [true, true]],
])("a %s's write invalidates posts and moderator content: %j", async (role, expected) => {
  await runQuery('posts', () => []);
  await runQuery('guides', () => [], { isModeratorContent: true });
  useSessionStore.setState({ session: { user: { role } } as Session });

  invalidateAfterWrite();

  expect(
    ['posts', 'guides'].map((name) => queryClient.getQueryState([name])?.isInvalidated),
  ).toEqual(expected);
});
