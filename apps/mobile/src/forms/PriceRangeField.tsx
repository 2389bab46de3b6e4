import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { is } from 'valibot';

import type { Currency } from '@/api/generated';
import { vPrice } from '@/api/generated/valibot.gen';
import { Input } from '@/components/Input';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatPriceRange, parsePrice, type PriceRange, removeCurrency } from '@/format/price';
import { useLanguage } from '@/i18n/useLanguage';

import { CurrencyToggle } from './CurrencyToggle';
import { ErrorText } from './FieldFrame';
import { createPriceValue, findPriceErrors } from './priceValue';
import { describeFieldError } from './validation';

const bounds = ['minPrice', 'maxPrice'] as const;

type RangeTexts = Record<(typeof bounds)[number], string> & { currency: Currency };

/** Zero, or an amount that no price can reach, is no bound. */
function parseBound(text: string): number | undefined {
  const { amount } = parsePrice(text);
  return is(vPrice, amount) ? amount : undefined;
}

function parseRange(texts: RangeTexts): PriceRange {
  const [first, second] = bounds.map((bound) => parseBound(texts[bound]));
  const [minPrice, maxPrice] =
    first && second && first > second ? [second, first] : [first, second];
  return { currency: texts.currency, minPrice, maxPrice };
}

interface PriceRangeFieldProps {
  label: string;
  /** Read once: the field keeps its own text. */
  defaultValue: PriceRange;
  onChange(range: PriceRange): void;
}

/** The price filter of a list. */
export function PriceRangeField({
  label,
  defaultValue,
  onChange,
}: PriceRangeFieldProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [texts, setTexts] = useState<RangeTexts>(() => ({
    currency: defaultValue.currency,
    minPrice: createPriceValue(defaultValue.minPrice, defaultValue.currency).text,
    maxPrice: createPriceValue(defaultValue.maxPrice, defaultValue.currency).text,
  }));
  const { currency } = texts;
  const range = parseRange(texts);
  const [error] = bounds.flatMap((bound) =>
    findPriceErrors(bound, { text: texts[bound], currency }),
  );

  function changeTexts(newTexts: RangeTexts): void {
    setTexts(newTexts);
    onChange(parseRange(newTexts));
  }

  function changeCurrency(newCurrency: Currency): void {
    changeTexts({
      currency: newCurrency,
      minPrice: removeCurrency(texts.minPrice),
      maxPrice: removeCurrency(texts.maxPrice),
    });
  }

  return (
    <Column gap={8}>
      <Row justifyContent="space-between" flexWrap="wrap" gap={8}>
        <Text weight="bold">{label}</Text>
        <CurrencyToggle value={currency} onChange={changeCurrency} />
      </Row>
      <Row gap={8}>
        {bounds.map((bound) => (
          <Column key={bound} flex={1}>
            <Input
              label={t(`price.${bound}`)}
              placeholder={t(`price.${bound}`)}
              value={texts[bound]}
              inputMode="decimal"
              isInvalid={error?.field === bound}
              onChangeText={(text) =>
                changeTexts({
                  ...texts,
                  [bound]: text,
                  currency: parsePrice(text).currency ?? currency,
                })
              }
            />
          </Column>
        ))}
      </Row>
      {error && <ErrorText message={describeFieldError(error)} />}
      {!error && (range.minPrice ?? range.maxPrice) !== undefined && (
        <Text variant="caption" color="textMuted">
          {t(`price.parsed.${currency}`, { price: formatPriceRange(range, language) })}
        </Text>
      )}
    </Column>
  );
}
