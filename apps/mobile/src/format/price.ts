import type { Currency, Language } from '@/api/generated';

import { formatNumber } from './number';

/** Intl prints a bare "$" for the peso in Spanish and for the dollar in English. */
const currencySymbols: Record<Currency, string> = { USD: 'US$', UYU: '$U' };

const DOLLAR_PATTERN = /(?<!y)u\$[sd]?|us\s?\$|\$usd?|usd|d[oó]lar(?:es)?|dollars?/gi;
const PESO_PATTERN = /uyu|\$u(?:yu?)?|uy\$|pesos?(?: uruguayos?)?/gi;
/** Notes that follow an amount and do not change it, such as ".-", "/mes" and "+ GC". */
const NOTE_PATTERN =
  /(?: |[.,]-|(?:\/|por|al|per|a) ?(?:mes|month)|mensual(?:es)?|(?:\+|m[aá]s) ?(?:g\.? ?c\.?|gastos(?: comunes)?|expensas))+$/;
const AMOUNT_PATTERN = /^([.,]?\d[\d.,'’ ]*?)[.,]? ?(k|mil|mill[oó]n|millones|million)?$/;
const PLAIN_NUMBER_PATTERN = /^(\d*)(?:[.,](\d{1,2}))?$/;
/** Groups of three digits under one separator, then optional cents under another. */
const GROUPED_NUMBER_PATTERN = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,2}))?$/;

type ParsedPrice =
  | { amount: number; currency?: Currency; error?: undefined }
  | {
      amount?: undefined;
      currency?: undefined;
      error: 'price_invalid' | 'price_ambiguous' | 'price_two_currencies';
    };

export interface PriceRange {
  currency: Currency;
  minPrice?: number;
  maxPrice?: number;
}

export function formatAmount(amount: number, language: Language): string {
  return formatNumber(amount, language, {
    minimumFractionDigits: Number.isInteger(amount) ? 0 : 2,
    maximumFractionDigits: 2,
  });
}

/** Formats as "US$ 900" or "$U 30,000". */
export function formatPrice(amount: number, currency: Currency, language: Language): string {
  return `${currencySymbols[currency]} ${formatAmount(amount, language)}`;
}

/** Formats as "US$ 500–1,000", "US$ 500+" or "US$ 0–1,000". */
export function formatPriceRange(
  { currency, minPrice, maxPrice }: PriceRange,
  language: Language,
): string {
  const lowerBound = formatPrice(minPrice ?? 0, currency, language);
  if (maxPrice !== undefined) return `${lowerBound}–${formatAmount(maxPrice, language)}`;
  return minPrice === undefined ? currencySymbols[currency] : `${lowerBound}+`;
}

/** Removes a currency before or after the amount. One between two numbers stays, so that they are not joined. */
export function removeCurrency(text: string): string {
  return text
    .replace(/^\D+|\D+$/g, (affix) =>
      affix.replace(DOLLAR_PATTERN, '').replace(PESO_PATTERN, '').replace('$', ''),
    )
    .trim();
}

function findCurrencies(text: string): Currency[] {
  const textWithoutDollars = text.replace(DOLLAR_PATTERN, '');
  const currencies: Currency[] = [];
  if (textWithoutDollars !== text) currencies.push('USD');
  if (textWithoutDollars.search(PESO_PATTERN) >= 0) currencies.push('UYU');
  // In Uruguay a bare "$" is the peso, but "$900 USD" is not.
  return currencies.length === 0 && text.includes('$') ? ['UYU'] : currencies;
}

/** Three digits after the last separator are thousands; one or two are cents. */
function parseCents(numberText: string): number | undefined {
  const grouped = GROUPED_NUMBER_PATTERN.exec(numberText);
  const plain = PLAIN_NUMBER_PATTERN.exec(numberText);
  const [units, cents = ''] = grouped ? [grouped[1], grouped[3]] : [plain?.[1], plain?.[2]];
  return units === undefined ? undefined : Number(units.replace(/\D/g, '') + cents.padEnd(2, '0'));
}

/** Reads a price as people write it: "30.000", "U$S 1.200,50", "$30.000.- + GC", "30 mil". */
export function parsePrice(typedText: string): ParsedPrice {
  const text = typedText.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
  const [currency, secondCurrency] = findCurrencies(text);
  if (secondCurrency) return { error: 'price_two_currencies' };
  const amountText = removeCurrency(text).replace(NOTE_PATTERN, '');
  const [, numberText, scaleWord] = AMOUNT_PATTERN.exec(amountText) ?? [];
  if (!numberText) return { error: 'price_invalid' };
  const cents = parseCents(numberText);
  // "1.250 mil" could be 1,250 or 1,250,000.
  if (cents === undefined || (scaleWord && !PLAIN_NUMBER_PATTERN.test(numberText))) {
    return { error: 'price_ambiguous' };
  }
  const scale = scaleWord?.startsWith('mill') ? 1_000_000 : 1_000;
  return { amount: (scaleWord ? cents * scale : cents) / 100, currency };
}
