import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { closeSheet, showCustomSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Row } from '@/components/Stack';
import { useCityOptions } from '@/features/post/options';
import type { PriceRange } from '@/format/price';
import { ChoiceField } from '@/forms/ChoiceField';
import { buildControlledField } from '@/forms/controlledField';
import type { FormField } from '@/forms/FieldFrame';
import { PriceRangeField } from '@/forms/PriceRangeField';
import { usePreferences } from '@/session/preferences';

import { applySheetFilters, useClassifiedFilters } from './filterStore';
import { useConditionOptions } from './options';

function useLocalField<Value>(initialValue: Value): FormField<Value> {
  const [value, setValue] = useState(initialValue);
  return buildControlledField(value, setValue);
}

/** The list changes only when the choices are applied. */
function ClassifiedFilterSheet(): ReactNode {
  const { t } = useTranslation(['classified', 'common']);
  const cityOptions = useCityOptions();
  const conditionOptions = useConditionOptions();
  const filters = useClassifiedFilters();
  const headerCity = usePreferences((state) => state.city);
  const cityField = useLocalField(filters.isCountryWide ? undefined : headerCity);
  const conditionField = useLocalField(filters.condition);
  const [priceRange, setPriceRange] = useState<PriceRange>(
    filters.priceRange ?? { currency: 'UYU' },
  );

  function applyChoices(): void {
    const city = cityField.state.value;
    if (city) usePreferences.setState({ city });
    applySheetFilters({
      isCountryWide: !city,
      condition: conditionField.state.value,
      priceRange: priceRange.minPrice || priceRange.maxPrice ? priceRange : undefined,
    });
    closeSheet();
  }

  function clearChoices(): void {
    applySheetFilters({});
    closeSheet();
  }

  return (
    <Sheet
      title={t('filters.title')}
      onClose={closeSheet}
      footer={
        <Row gap={8} flexWrap="wrap">
          <Button variant="secondary" label={t('filters.clear')} onPress={clearChoices} />
          <Button flexGrow={1} label={t('filters.apply')} onPress={applyChoices} />
        </Row>
      }
    >
      <PriceRangeField
        label={t('fields.price')}
        defaultValue={priceRange}
        onChange={setPriceRange}
      />
      <ChoiceField
        field={conditionField}
        label={t('fields.condition')}
        options={[{ value: undefined, label: t('common:filters.any') }, ...conditionOptions]}
      />
      <ChoiceField
        field={cityField}
        label={t('fields.city')}
        options={[...cityOptions, { value: undefined, label: t('filters.wholeCountry') }]}
      />
    </Sheet>
  );
}

export function showFilterSheet(): void {
  showCustomSheet(<ClassifiedFilterSheet />);
}
