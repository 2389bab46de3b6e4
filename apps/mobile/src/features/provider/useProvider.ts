import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Provider } from '@/api/generated';
import {
  getProviderOptions,
  listProvidersQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { findListedItem } from '@/api/usePagedQuery';

export function useProvider(id: string): UseQueryResult<Provider> {
  return useQuery({
    ...getProviderOptions({ path: { id } }),
    placeholderData: () => findListedItem<Provider>(listProvidersQueryKey(), id),
  });
}
