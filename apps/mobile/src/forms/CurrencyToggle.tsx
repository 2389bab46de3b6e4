import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Currency } from '@/api/generated';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Stack';

const currencies: Currency[] = ['USD', 'UYU'];

interface CurrencyToggleProps {
  value: Currency;
  onChange(currency: Currency): void;
}

export function CurrencyToggle({ value, onChange }: CurrencyToggleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={6} paddingRight={4} role="radiogroup" aria-label={t('price.currency')}>
      {currencies.map((currency) => (
        <Chip
          key={currency}
          role="radio"
          label={currency}
          isSelected={currency === value}
          onPress={() => onChange(currency)}
        />
      ))}
    </Row>
  );
}
