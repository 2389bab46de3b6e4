import type { Language, NewsItem } from '@/api/generated';

/** Returns the item with its texts in `language`, if it has them. For display only. */
export function localizeNewsItem(item: NewsItem, language: Language): NewsItem {
  return item.translation && item.language !== language
    ? { ...item, ...item.translation, language }
    : item;
}
