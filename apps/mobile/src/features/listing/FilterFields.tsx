import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { City } from '@/api/generated';
import { Card, DividedRows } from '@/components/Card';
import type { Option } from '@/components/Chip';
import { SwitchRow } from '@/components/ListRow';
import { Row } from '@/components/Stack';
import { MapAreaChip } from '@/features/map/chips';
import { useCityOptions } from '@/features/post/options';
import { ChoiceField } from '@/forms/ChoiceField';
import { buildControlledField } from '@/forms/controlledField';
import { PriceRangeField } from '@/forms/PriceRangeField';

import { DEFAULT_CURRENCY, type FilterValues } from './filterStore';
import { NeighborhoodFilter } from './NeighborhoodFilter';
import {
  buildBedroomFilters,
  buildDealTypeFilters,
  getBedroomOption,
  useListingOptions,
} from './options';

export type PendingFilters = FilterValues & { city: City };

interface FilterChoiceProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

function FilterChoice<Value>({
  label,
  options,
  value,
  onChange,
}: FilterChoiceProps<Value>): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceField<Value | undefined>
      label={label}
      options={[{ value: undefined, label: t('filters.any') }, ...options]}
      field={buildControlledField(value, onChange)}
    />
  );
}

interface FilterFieldsProps {
  filters: PendingFilters;
  onChange(changes: Partial<PendingFilters>): void;
}

export function FilterFields({ filters, onChange }: FilterFieldsProps): ReactNode {
  const { t } = useTranslation('listing');
  const options = useListingOptions();
  const cityOptions = useCityOptions();
  const { currency = DEFAULT_CURRENCY, minPrice, maxPrice } = filters;
  const selectedCity = filters.isCountryWide ? undefined : filters.city;
  const includesRentals = filters.dealType !== 'sale';

  function changeCity(city: City | undefined): void {
    if (city === selectedCity) return;
    onChange({
      city: city ?? filters.city,
      isCountryWide: city ? undefined : true,
      neighborhood: undefined,
      bounds: undefined,
    });
  }

  return (
    <>
      <FilterChoice
        label={t('fields.dealType')}
        options={options.dealTypes}
        value={filters.dealType}
        onChange={(dealType) => onChange(buildDealTypeFilters(dealType))}
      />
      <PriceRangeField
        label={t('fields.price')}
        defaultValue={{ currency, minPrice, maxPrice }}
        onChange={onChange}
      />
      <FilterChoice
        label={t('fields.bedrooms')}
        options={options.bedroomCounts}
        value={getBedroomOption(filters)}
        onChange={(option) => onChange(buildBedroomFilters(option))}
      />
      <FilterChoice
        label={t('fields.kind')}
        options={options.kinds}
        value={filters.kind}
        onChange={(kind) => onChange({ kind })}
      />
      <FilterChoice
        label={t('fields.city')}
        options={cityOptions}
        value={selectedCity}
        onChange={changeCity}
      />
      <NeighborhoodFilter
        key={selectedCity}
        city={selectedCity}
        defaultValue={filters.neighborhood}
        onChange={(neighborhood) => onChange({ neighborhood })}
      />
      {filters.bounds ? (
        <Row>
          <MapAreaChip onClear={() => onChange({ bounds: undefined })} />
        </Row>
      ) : null}
      {includesRentals && (
        <FilterChoice
          label={t('fields.leaseTerm')}
          options={options.leaseTerms}
          value={filters.leaseTerm}
          onChange={(leaseTerm) => onChange({ leaseTerm })}
        />
      )}
      <Card>
        <DividedRows>
          {includesRentals && (
            <SwitchRow
              icon="shield-check-outline"
              tone="listing"
              label={t('noLocalGuarantor')}
              description={t('filters.noLocalGuarantorHint')}
              value={Boolean(filters.noLocalGuarantor)}
              onChange={(isOn) => onChange({ noLocalGuarantor: isOn || undefined })}
            />
          )}
          <SwitchRow
            icon="sofa-outline"
            tone="listing"
            label={t('facts.furnished')}
            value={Boolean(filters.furnished)}
            onChange={(isOn) => onChange({ furnished: isOn || undefined })}
          />
          <SwitchRow
            icon="paw-outline"
            tone="listing"
            label={t('fields.petsAllowed')}
            value={Boolean(filters.petsAllowed)}
            onChange={(isOn) => onChange({ petsAllowed: isOn || undefined })}
          />
        </DividedRows>
      </Card>
    </>
  );
}
