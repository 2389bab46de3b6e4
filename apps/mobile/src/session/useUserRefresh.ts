import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getMeOptions } from '@/api/generated/@tanstack/react-query.gen';

import { updateSessionUser } from './lifecycle';
import { useIsSignedIn } from './store';

/** Picks up a new role, a ban or a lifted ban at launch and when the app returns to the foreground. */
export function useUserRefresh(): void {
  const isSignedIn = useIsSignedIn();
  const { data: user, dataUpdatedAt } = useQuery({
    ...getMeOptions(),
    enabled: isSignedIn,
    meta: { persistence: 'none' },
  });
  useEffect(() => {
    if (user) void updateSessionUser(user);
  }, [user, dataUpdatedAt]);
}
