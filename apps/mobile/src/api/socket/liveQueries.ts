import type { QueryKey } from '@tanstack/react-query';

import { queryClient } from '../queryClient';

/** Resolves when the query's running request has settled, or returns undefined if there is none. */
function findRunningRequest(queryKey: QueryKey): Promise<void> | undefined {
  return queryClient.isFetching({ queryKey })
    ? queryClient.refetchQueries({ queryKey }, { cancelRefetch: false })
    : undefined;
}

/**
 * Applies a change to cached data. A running request may have been answered before the change, so
 * `updateData` runs again on its response and must be idempotent.
 */
export function updateLiveQuery<Data>(queryKey: QueryKey, updateData: (data: Data) => Data): void {
  function applyUpdate(): void {
    queryClient.setQueryData<Data>(queryKey, (data) => data && updateData(data));
  }
  applyUpdate();
  void findRunningRequest(queryKey)?.then(() => {
    // Writing data would clear the error, such as the 404 of a removed record.
    if (!queryClient.getQueryState(queryKey)?.error) applyUpdate();
  });
}

/** Refetches with a request that starts after this call. `invalidateQueries` alone reuses a first load. */
export async function refetchLiveQuery(queryKey: QueryKey): Promise<void> {
  await findRunningRequest(queryKey);
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}
