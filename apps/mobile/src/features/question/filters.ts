import { create } from 'zustand';

import type { City, ListQuestionsData, PublicQuestionStatus, Topic } from '@/api/generated';
import { subscribeToCityChange } from '@/session/preferences';

export type StatusFilter = PublicQuestionStatus | 'unanswered';

interface QuestionFilters {
  searchText: string;
  topic: Topic | undefined;
  status: StatusFilter | undefined;
  /** Overrides the city selected in the header. */
  isCountryWide: boolean;
}

const clearedFilters = { searchText: '', topic: undefined, status: undefined };

export const useQuestionFilters = create<QuestionFilters>(() => ({
  ...clearedFilters,
  isCountryWide: false,
}));

export function clearQuestionFilters(): void {
  useQuestionFilters.setState(clearedFilters);
}

subscribeToCityChange(() => useQuestionFilters.setState({ isCountryWide: false }));

export function buildListQuery(
  { searchText, topic, status, isCountryWide }: QuestionFilters,
  city: City,
): NonNullable<ListQuestionsData['query']> {
  return {
    q: searchText.trim() || undefined,
    topic,
    city: isCountryWide ? undefined : city,
    ...(status === 'unanswered' ? { unanswered: true } : { status }),
  };
}
