import type { City, Language, NewsInput, NewsItem } from '@/api/generated';

export interface NewsValues {
  language: Language;
  headline: string;
  body: string;
  hasTranslation: boolean;
  translation: { headline: string; body: string };
  imageKey: string | null;
  city: City | null;
}

export function buildNewsValues(item: NewsItem | undefined, language: Language): NewsValues {
  return {
    language: item?.language ?? language,
    headline: item?.headline ?? '',
    body: item?.body ?? '',
    hasTranslation: Boolean(item?.translation),
    translation: item?.translation ?? { headline: '', body: '' },
    imageKey: item?.imageKey ?? null,
    city: item?.city ?? null,
  };
}

export function buildNewsInput({ hasTranslation, ...values }: NewsValues): NewsInput {
  return { ...values, translation: hasTranslation ? values.translation : null };
}
