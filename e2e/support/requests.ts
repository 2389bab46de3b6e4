import { waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';

export function waitForRequests() {
  return waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));
}
