import { useTranslation } from 'react-i18next';

import type { PostSummary } from '@/api/generated';
import { formatStart } from '@/features/event/scheduleText';
import { formatPrice } from '@/format/price';
import { formatAge } from '@/format/time';
import { useLanguage } from '@/i18n/useLanguage';

/** A listing has no title of its own; it is named after its kind and neighborhood. */
export function useSummaryTitle({ type, title, category }: PostSummary): string {
  const { t } = useTranslation(['listing', 'common']);
  // An answer or a review has no title while its parent is hidden.
  if (type !== 'listing') return title || t('common:states.notFoundTitle');
  const kinds = new Map(Object.entries(t('kinds', { returnObjects: true })));
  const kind = kinds.get(category ?? '') ?? t('common:postTypes.listing');
  return title ? t('title', { kind, location: title }) : kind;
}

export function useSummaryPrice({ type, price, currency }: PostSummary): string | undefined {
  const { t } = useTranslation();
  const language = useLanguage();
  if (price && currency) return formatPrice(price, currency, language);
  return type === 'classified' ? t('price.free') : undefined;
}

/** Shows as "Montevideo · 2 h ago". An event has its start instead of its age, and a guide neither. */
export function useSummaryDetails({ type, city, startAt, createdAt }: PostSummary): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const time = startAt ? formatStart(startAt, language) : formatAge(createdAt, language);
  return [city && t(`cities.${city}`), type !== 'guide' && time].filter(Boolean).join(' · ');
}
