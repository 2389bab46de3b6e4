import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, FilterChip } from '@/components/Chip';

import { setProviderFilters, useProviderFilters } from './filters';
import { useCategoryOptions, useSpokenLanguageOptions } from './options';

export function ProviderFilterChips(): ReactNode {
  const { t } = useTranslation('provider');
  const filters = useProviderFilters();
  const categoryOptions = useCategoryOptions();
  const languageOptions = useSpokenLanguageOptions();
  return (
    <>
      <Chip
        label={t('filters.trustedOnly')}
        isSelected={filters.isTrustedOnly}
        onPress={() => setProviderFilters({ isTrustedOnly: !filters.isTrustedOnly })}
      />
      <FilterChip
        label={t('category')}
        options={categoryOptions}
        value={filters.category}
        onChange={(category) => setProviderFilters({ category })}
      />
      <FilterChip
        label={t('filters.language')}
        options={languageOptions}
        value={filters.language}
        onChange={(language) => setProviderFilters({ language })}
      />
    </>
  );
}
