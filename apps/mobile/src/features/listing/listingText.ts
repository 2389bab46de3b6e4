import type { Language, Listing } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import { formatNumber } from '@/format/number';
import { formatPrice } from '@/format/price';
import { i18n } from '@/i18n';

export interface Fact {
  icon: IconName;
  label: string;
}

/** Formats as "Apartment in Pocitos". */
export function formatTitle({ kind, neighborhood, city }: Listing, language: Language): string {
  const t = i18n.getFixedT(language, ['listing', 'common']);
  const kindLabel = kind ? t(`kinds.${kind}`) : t('common:postTypes.listing');
  const location = neighborhood || (city && city !== 'other' && t(`common:cities.${city}`));
  return location ? t('title', { kind: kindLabel, location }) : kindLabel;
}

export function formatListingPrice({ price, currency }: Listing, language: Language): string {
  return price && currency
    ? formatPrice(price, currency, language)
    : i18n.getFixedT(language, 'listing')('noPrice');
}

/** Formats what follows the price, as "a month + $U 6,500 fees". */
export function formatPriceTerms(listing: Listing, language: Language): string {
  const t = i18n.getFixedT(language, 'listing');
  const { pricePeriod, commonExpenses, commonExpensesCurrency } = listing;
  if (!pricePeriod) {
    return t('forSale');
  }
  const period = t(`perPeriod.${pricePeriod}`);
  if (!commonExpenses || pricePeriod !== 'month') {
    return period;
  }
  return t('plusFees', {
    period,
    fees: formatPrice(commonExpenses, commonExpensesCurrency, language),
  });
}

/** The facts that the owner gave, most important first. */
export function listFacts(listing: Listing, language: Language): Fact[] {
  const t = i18n.getFixedT(language, 'listing');
  const { bedrooms, bathrooms, areaM2 } = listing;
  const facts: Fact[] = [];
  if (bedrooms || (bedrooms === 0 && listing.kind === 'apartment')) {
    facts.push({ icon: 'bed-outline', label: t('facts.bedrooms', { count: bedrooms }) });
  }
  if (bathrooms) {
    facts.push({ icon: 'bathtub-outline', label: t('facts.bathrooms', { count: bathrooms }) });
  }
  if (areaM2) {
    const value = formatNumber(areaM2, language);
    facts.push({ icon: 'ruler-square', label: t('facts.area', { value }) });
  }
  if (listing.furnished) {
    facts.push({ icon: 'sofa-outline', label: t('facts.furnished') });
  }
  if (listing.petsAllowed) {
    facts.push({ icon: 'paw-outline', label: t('facts.pets') });
  }
  return facts;
}

/** The placeholders of a message with a capped count, such as "1,000+ homes". */
export function buildCountValues(
  count: number,
  isCapped: boolean,
  language: Language,
): { count: number; value: string } {
  return { count, value: formatNumber(count, language) + (isCapped ? '+' : '') };
}
