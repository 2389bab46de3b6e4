import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingFilters } from '@/api/generated';
import { vListingSort } from '@/api/generated/valibot.gen';
import { showOptionSheet } from '@/components/ActionSheet';
import { IconLabel } from '@/components/IconLabel';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { AlertButton } from '@/features/alert/AlertButton';
import { useLanguage } from '@/i18n/useLanguage';
import { sizes } from '@/theme/tokens';

import { setSort, updateFilters, useFilterStore } from './filterStore';
import { buildCountValues } from './listingText';
import { useListingCount } from './queries';

const textButtonStyle = { minHeight: sizes.minTouchTarget, justifyContent: 'center' } as const;

function SortButton(): ReactNode {
  const { t } = useTranslation('listing');
  const sort = useFilterStore((state) => state.sort);
  const options = vListingSort.options.map((value) => ({ value, label: t(`sorts.${value}`) }));
  return (
    <Touchable
      label={`${t('sortBy')}: ${t(`sorts.${sort}`)}`}
      onPress={() =>
        showOptionSheet({ title: t('sortBy'), options, value: sort, onChange: setSort })
      }
      {...textButtonStyle}
    >
      <IconLabel icon="swap-vertical" label={t(`sorts.${sort}`)} color="text" />
    </Touchable>
  );
}

function ResultCount({ filters }: { filters: ListingFilters }): ReactNode {
  const { t } = useTranslation('listing');
  const language = useLanguage();
  const counts = useListingCount(filters);
  if (!counts) {
    return null;
  }
  const otherCurrency = filters.currency === 'USD' ? 'UYU' : 'USD';
  const otherCurrencyLabel = t(
    `count.more.${otherCurrency}`,
    buildCountValues(counts.otherCurrencyCount, counts.isOtherCurrencyCapped, language),
  );
  return (
    <>
      <Text variant="caption" color="textMuted" aria-live="polite">
        {t('count.homes', buildCountValues(counts.count, counts.isCapped, language))}
      </Text>
      {filters.currency && counts.otherCurrencyCount > 0 && (
        <Touchable
          label={otherCurrencyLabel}
          onPress={() =>
            updateFilters({ currency: otherCurrency, minPrice: undefined, maxPrice: undefined })
          }
          {...textButtonStyle}
        >
          <Text variant="caption" weight="bold" color="questionText">
            {otherCurrencyLabel}
          </Text>
        </Touchable>
      )}
    </>
  );
}

/** The line above the list: how many homes match, and their order. */
export function ResultSummary({ filters }: { filters: ListingFilters }): ReactNode {
  return (
    <Row columnGap={10} flexWrap="wrap" marginTop={-7} marginBottom={-12}>
      <ResultCount filters={filters} />
      <Row gap={14} marginLeft="auto">
        <AlertButton filters={filters} />
        <SortButton />
      </Row>
    </Row>
  );
}
