import type { QueryKey } from '@tanstack/react-query';

import { queryClient } from './queryClient';

/**
 * Gives a record's query the copy that a list holds, marked stale. Unlike placeholder data, it
 * stays readable when the request fails, so a record that was only listed opens offline.
 */
export function seedQuery(queryKey: QueryKey, record: object): void {
  if (queryClient.getQueryData(queryKey) === undefined) {
    queryClient.setQueryData(queryKey, record, { updatedAt: 0 });
  }
}
