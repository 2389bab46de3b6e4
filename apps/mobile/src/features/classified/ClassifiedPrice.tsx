import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Classified } from '@/api/generated';
import { Text } from '@/components/Text';
import { formatPrice } from '@/format/price';
import { useLanguage } from '@/i18n/useLanguage';

export function usePriceText({ price, currency }: Classified): string {
  const { t } = useTranslation();
  const language = useLanguage();
  return price === null ? t('price.free') : formatPrice(price, currency, language);
}

export function ClassifiedPrice({
  ad,
  variant,
}: {
  ad: Classified;
  variant: 'price' | 'pageTitle';
}): ReactNode {
  return (
    <Text variant={variant} color={ad.price === null ? 'successText' : 'text'}>
      {usePriceText(ad)}
    </Text>
  );
}
