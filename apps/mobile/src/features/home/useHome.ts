import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { getHome, type Home } from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import { useOrigin } from '@/features/location/useOrigin';
import { useLanguage } from '@/i18n/useLanguage';
import { usePreferences } from '@/session/preferences';

const HOME_QUERY_ID = { _id: 'getHome' };

/** The key has no coordinates: they must not be stored, and cached content must not wait for them. */
export function useHome(): UseQueryResult<Home> {
  const isFocused = useIsFocused();
  const city = usePreferences((state) => state.city);
  const language = useLanguage();
  const { origin, fallback, isLoading } = useOrigin({ mayPrompt: false });
  const position = fallback ? undefined : origin;
  const query = useQuery({
    queryKey: [{ ...HOME_QUERY_ID, city, language }],
    queryFn: async ({ signal }) => (await getHome({ query: { city, ...position }, signal })).data,
    enabled: isFocused && !isLoading,
  });

  useEffect(() => {
    if (position)
      void queryClient.invalidateQueries({ queryKey: [HOME_QUERY_ID] }, { cancelRefetch: false });
  }, [position]);

  return query;
}
