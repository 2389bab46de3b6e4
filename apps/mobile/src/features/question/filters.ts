import { create } from 'zustand';

import type { City, ListQuestionsData, PublicQuestionStatus, Topic } from '@/api/generated';

export type StatusFilter = PublicQuestionStatus | 'unanswered';

interface QuestionFilters {
  searchText: string;
  topic: Topic | undefined;
  status: StatusFilter | undefined;
  /** Overrides the city selected in the header. */
  includesAllCities: boolean;
}

const clearedFilters = { searchText: '', topic: undefined, status: undefined };

export const useQuestionFilters = create<QuestionFilters>(() => ({
  ...clearedFilters,
  includesAllCities: false,
}));

export function clearQuestionFilters(): void {
  useQuestionFilters.setState(clearedFilters);
}

export function buildListQuery(
  { searchText, topic, status, includesAllCities }: QuestionFilters,
  city: City,
): NonNullable<ListQuestionsData['query']> {
  return {
    q: searchText.trim() || undefined,
    topic,
    city: includesAllCities ? undefined : city,
    ...(status === 'unanswered' ? { unanswered: true } : { status }),
  };
}
