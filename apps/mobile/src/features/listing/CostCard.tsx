import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Guarantee, Listing } from '@/api/generated';
import { showSheet } from '@/components/ActionSheet';
import { Badge } from '@/components/Badge';
import { DividedRows, SectionCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { GlossaryText } from '@/features/glossary/GlossaryText';
import { formatPrice } from '@/format/price';
import { useLanguage } from '@/i18n/useLanguage';

import { formatListingPrice } from './listingText';

const costRowStyle = { columnGap: 12, flexWrap: 'wrap', justifyContent: 'space-between' } as const;

function CommonExpenses({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation('listing');
  const language = useLanguage();
  const { commonExpenses: amount, commonExpensesCurrency: currency } = listing;
  return (
    <Row {...costRowStyle}>
      <GlossaryText text={t('costs.commonExpenses')} />
      {amount === undefined ? (
        <Text color="textMuted">{t('costs.unknown')}</Text>
      ) : (
        <Text weight="bold">
          {amount === 0 ? t('costs.none') : formatPrice(amount, currency, language)}
          {amount > 0 && listing.pricePeriod !== 'month' && ` ${t('perPeriod.month')}`}
        </Text>
      )}
    </Row>
  );
}

function Guarantees({ guarantees }: { guarantees: Guarantee[] }): ReactNode {
  const { t } = useTranslation('listing');
  if (guarantees.length === 0) {
    return (
      <Text variant="caption" color="textMuted" padding={14}>
        {t('costs.guaranteesUnknown')}
      </Text>
    );
  }
  const labels = guarantees.map((guarantee) => t(`guarantees.${guarantee}`));

  function explainGuarantees(): void {
    showSheet({
      title: t('costs.guarantees'),
      content: guarantees.map((guarantee) => (
        <Column key={guarantee} gap={2}>
          <Text variant="cardTitle">{t(`guarantees.${guarantee}`)}</Text>
          <Text color="textMuted">{t(`guaranteeExplanations.${guarantee}`)}</Text>
        </Column>
      )),
    });
  }

  return (
    <Touchable
      label={`${t('costs.guarantees')}: ${labels.join(', ')}`}
      onPress={explainGuarantees}
      gap={8}
      padding={14}
    >
      <Row gap={8}>
        <Text variant="caption" color="textMuted" flex={1}>
          {t('costs.guarantees')}
        </Text>
        <Icon name="information-outline" size={18} color="questionText" />
      </Row>
      <Row gap={6} flexWrap="wrap">
        {labels.map((label) => (
          <Badge key={label} tone="listing" icon="check" label={label} />
        ))}
      </Row>
    </Touchable>
  );
}

/** The price, the common expenses and the guarantees. Amounts are added only within one currency. */
export function CostCard({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation('listing');
  const language = useLanguage();
  const { price, currency, pricePeriod, commonExpenses } = listing;
  const isMonthly = pricePeriod === 'month';
  return (
    <SectionCard
      tone="listing"
      icon="wallet-outline"
      title={isMonthly ? t('costs.monthlyTitle') : t('costs.title')}
    >
      <DividedRows>
        <Column gap={8} padding={14}>
          <Row {...costRowStyle}>
            <Text>{pricePeriod ? t(`rentPerPeriod.${pricePeriod}`) : t('fields.price')}</Text>
            <Text variant="price">{formatListingPrice(listing, language)}</Text>
          </Row>
          {(listing.kind !== 'land' || commonExpenses !== undefined) && (
            <CommonExpenses listing={listing} />
          )}
          {isMonthly && price && commonExpenses && currency === listing.commonExpensesCurrency ? (
            <Row {...costRowStyle}>
              <Text weight="bold">{t('costs.total')}</Text>
              <Text weight="bold">{formatPrice(price + commonExpenses, currency, language)}</Text>
            </Row>
          ) : null}
        </Column>
        {listing.dealType === 'rent' && <Guarantees guarantees={listing.acceptedGuarantees} />}
      </DividedRows>
    </SectionCard>
  );
}
