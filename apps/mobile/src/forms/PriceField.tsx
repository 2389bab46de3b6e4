import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Input } from '@/components/Input';
import { formatPrice, parsePrice } from '@/format/price';
import { useLanguage } from '@/i18n/useLanguage';

import { CurrencyToggle } from './CurrencyToggle';
import { FieldFrame, type FieldProps, getFieldError } from './FieldFrame';
import { type PriceValue, setPriceCurrency, setPriceText } from './priceValue';

/** An amount and its currency. The line under it shows how the text was read. */
export function PriceField(props: FieldProps<PriceValue>): ReactNode {
  const { field, label, hint } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const { value } = field.state;

  function describeValue(): string | undefined {
    if (!value.text.trim()) return hint;
    const parsed = parsePrice(value.text);
    if (parsed.error) return t(`fieldErrors.${parsed.error}`);
    return t(`price.parsed.${value.currency}`, {
      price: formatPrice(parsed.amount, value.currency, language),
    });
  }

  return (
    <FieldFrame {...props} hint={describeValue()}>
      <Input
        label={label}
        value={value.text}
        inputMode="decimal"
        autoCorrect={false}
        isInvalid={Boolean(getFieldError(field))}
        onChangeText={(text) => field.handleChange(setPriceText(value, text))}
        trailing={
          <CurrencyToggle
            value={value.currency}
            onChange={(currency) => field.handleChange(setPriceCurrency(value, currency))}
          />
        }
      />
    </FieldFrame>
  );
}
