import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { City, ProviderSort } from '@/api/generated';
import { vProviderSort } from '@/api/generated/valibot.gen';
import { showOptionSheet } from '@/components/ActionSheet';
import type { Option } from '@/components/Chip';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useCityOptions } from '@/features/post/options';
import { usePreferences } from '@/session/preferences';

import { setProviderFilters, useProviderFilters } from './filters';

interface InlineSelectProps<Value> {
  title: string;
  icon: IconName;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

function InlineSelect<Value>({ icon, ...request }: InlineSelectProps<Value>): ReactNode {
  const label = request.options.find((option) => option.value === request.value)?.label;
  return (
    <Touchable
      label={`${request.title}: ${label}`}
      onPress={() => showOptionSheet(request)}
      flexDirection="row"
      alignItems="center"
      gap={4}
      minHeight={28}
      hitSlop={10}
    >
      <Icon name={icon} size={18} color="questionText" />
      <Text variant="caption" weight="bold" color="questionText">
        {label}
      </Text>
      <Icon name="chevron-down" size={16} color="questionText" />
    </Touchable>
  );
}

function selectCity(city: City | undefined): void {
  if (city) usePreferences.setState({ city });
  setProviderFilters({ isCountryWide: !city });
}

/** The city and the order of the list. */
export function ProviderListControls(): ReactNode {
  const { t } = useTranslation('provider');
  const cityOptions = useCityOptions();
  const city = usePreferences((state) => state.city);
  const { isCountryWide, bounds, sort, searchText } = useProviderFilters();
  const isSearching = searchText.trim() !== '';
  const orders = [...(isSearching ? (['relevance'] as const) : []), ...vProviderSort.options];
  return (
    <Row gap={8} justifyContent="space-between" flexWrap="wrap">
      {!bounds && (
        <InlineSelect<City | undefined>
          title={t('filters.city')}
          icon="map-marker-outline"
          options={[{ value: undefined, label: t('filters.allCities') }, ...cityOptions]}
          value={isCountryWide ? undefined : city}
          onChange={selectCity}
        />
      )}
      <InlineSelect<ProviderSort | 'relevance'>
        title={t('sort.title')}
        icon="swap-vertical"
        options={orders.map((value) => ({ value, label: t(`sort.${value}`) }))}
        value={sort ?? (isSearching ? 'relevance' : 'rating')}
        onChange={(order) =>
          setProviderFilters({ sort: order === 'relevance' ? undefined : order })
        }
      />
    </Row>
  );
}
