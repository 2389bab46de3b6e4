import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';
import { buildAccountKeyPrefix } from '@/session/accountStorage';
import { useSessionStore } from '@/session/store';

const MAX_RECENT_SEARCH_COUNT = 8;

export interface RecentSearches {
  /** Newest first. */
  texts: string[];
  addText(text: string): void;
  removeText(text: string): void;
  clearTexts(): void;
}

/** The current account's searches on this device. They never reach the server's database. */
export function useRecentSearches(): RecentSearches {
  const storageKey = useSessionStore(
    (state) => `${buildAccountKeyPrefix(state.session)}recentSearches`,
  );
  const { data: texts = [] } = useQuery({
    queryKey: [storageKey],
    queryFn: async () => JSON.parse((await AsyncStorage.getItem(storageKey)) ?? '[]') as string[],
    meta: { persistence: 'none' },
  });

  function saveTexts(newTexts: string[]): void {
    queryClient.setQueryData([storageKey], newTexts);
    void AsyncStorage.setItem(storageKey, JSON.stringify(newTexts));
  }

  function listOtherTexts(text: string): string[] {
    return texts.filter((other) => other.toLowerCase() !== text.toLowerCase());
  }

  return {
    texts,
    addText(text) {
      if (text) saveTexts([text, ...listOtherTexts(text)].slice(0, MAX_RECENT_SEARCH_COUNT));
    },
    removeText: (text) => saveTexts(listOtherTexts(text)),
    clearTexts: () => saveTexts([]),
  };
}
