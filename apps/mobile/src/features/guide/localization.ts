import type { Guide, Language } from '@/api/generated';

/** Returns the guide with its texts in `language`, if it has them. For display only. */
export function localizeGuide(guide: Guide, language: Language): Guide {
  if (!guide.translation || guide.language === language) {
    return guide;
  }
  return {
    ...guide,
    language,
    title: guide.translation.title,
    summary: guide.translation.summary ?? '',
    steps: guide.steps.map((step) => ({ ...step, ...step.translation })),
  };
}
