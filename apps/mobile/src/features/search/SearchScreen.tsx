import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { City, SearchType } from '@/api/generated';
import { vSearchType } from '@/api/generated/valibot.gen';
import { ChipRow, FilterChip } from '@/components/Chip';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Column } from '@/components/Stack';
import { useCityOptions } from '@/features/post/options';
import { postTypes } from '@/features/post/postTypes';
import { sizes } from '@/theme/tokens';

import { GroupedResults } from './GroupedResults';
import { SearchStart } from './SearchStart';
import { SectionResults } from './SectionResults';
import { useRecentSearches } from './useRecentSearches';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation('search');
  const { q = '' } = useLocalSearchParams();
  const [text, setText] = useState(String(q));
  const [{ type, city }, setFilters] = useState<{ type?: SearchType; city?: City }>({});
  const recentSearches = useRecentSearches();
  const cityOptions = useCityOptions();
  const typeOptions = vSearchType.options.map((value) => ({
    value,
    label: t(`sections.${value}`),
    icon: postTypes[value].icon,
  }));
  const parameters = { q: text.trim(), city };

  function changeText(newText: string): void {
    setText(newText);
    // The filters are not shown while the field is empty, so they must not affect the next search.
    if (!newText.trim()) setFilters({});
  }

  function submitText(newText: string): void {
    Keyboard.dismiss();
    setText(newText);
    recentSearches.addText(newText.trim());
  }

  function renderContent(): ReactNode {
    const recordSearch = (): void => recentSearches.addText(parameters.q);
    if (!parameters.q) {
      return <SearchStart recentSearches={recentSearches} onSearch={submitText} />;
    }
    return type ? (
      <SectionResults
        parameters={parameters}
        type={type}
        onOpenHit={recordSearch}
        onClearFilters={() => setFilters({})}
      />
    ) : (
      <GroupedResults
        parameters={parameters}
        onOpenHit={recordSearch}
        onSelectType={(newType) => setFilters({ type: newType, city })}
      />
    );
  }

  return (
    <Screen
      title={t('title')}
      titleControl={
        <SearchField
          autoFocus
          placeholder={t('placeholder')}
          value={text}
          onSearch={changeText}
          onSubmit={submitText}
        />
      }
    >
      {parameters.q ? (
        <Column paddingHorizontal={sizes.pageGutter} paddingVertical={6}>
          <ChipRow>
            <FilterChip
              label={t('filters.section')}
              options={typeOptions}
              value={type}
              onChange={(newType) => setFilters({ type: newType, city })}
            />
            <FilterChip
              label={t('filters.city')}
              options={cityOptions}
              value={city}
              onChange={(newCity) => setFilters({ type, city: newCity })}
            />
          </ChipRow>
        </Column>
      ) : null}
      {renderContent()}
    </Screen>
  );
}
