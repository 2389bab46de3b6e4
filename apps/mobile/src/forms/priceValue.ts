import type { Currency, FieldError } from '@/api/generated';
import { formatAmount, parsePrice, removeCurrency } from '@/format/price';
import { getLanguage } from '@/i18n';

/** The value of a `PriceField`. A currency typed in `text` always equals `currency`. */
export interface PriceValue {
  text: string;
  currency: Currency;
}

export function createPriceValue(
  amount: number | null | undefined,
  currency: Currency,
): PriceValue {
  return { text: typeof amount === 'number' ? formatAmount(amount, getLanguage()) : '', currency };
}

export function setPriceText(value: PriceValue, text: string): PriceValue {
  return { text, currency: parsePrice(text).currency ?? value.currency };
}

export function setPriceCurrency(value: PriceValue, currency: Currency): PriceValue {
  return { text: removeCurrency(value.text), currency };
}

export function getPriceAmount(value: PriceValue): number | undefined {
  return parsePrice(value.text).amount;
}

/** An empty field is left to the schema, which knows whether the price is required. */
export function findPriceErrors(field: string, { text }: PriceValue): FieldError[] {
  const { error } = parsePrice(text);
  return error && text.trim() ? [{ field, code: error }] : [];
}
