import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { City } from '@/api/generated';
import { vListingFilters } from '@/api/generated/valibot.gen';
import { Chip, ChipRow } from '@/components/Chip';
import { Input } from '@/components/Input';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useGeocodeResults } from '@/features/geocoding/useGeocodeResults';
import { getMaxLength } from '@/forms/validation';

interface NeighborhoodFilterProps {
  city: City | undefined;
  defaultValue: string | undefined;
  onChange(neighborhood: string | undefined): void;
}

/** A name, completed from the gazetteer. Outside the two cities it is the name of a town. */
export function NeighborhoodFilter({
  city,
  defaultValue = '',
  onChange,
}: NeighborhoodFilterProps): ReactNode {
  const { t } = useTranslation('listing');
  const [text, setText] = useState(defaultValue);
  const isTown = city === 'other';
  const label = isTown ? t('fields.town') : t('fields.neighborhood');
  const { results } = useGeocodeResults(text, {
    city,
    precision: isTown ? 'locality' : 'neighborhood',
  });
  const suggestions = new Set(results.flatMap((result) => result.neighborhood || []));
  suggestions.delete(text);

  function changeText(newText: string): void {
    setText(newText);
    onChange(newText.trim() || undefined);
  }

  return (
    <Column gap={6}>
      <Text weight="bold">{label}</Text>
      <Input
        label={label}
        placeholder={t(`filters.neighborhoodExamples.${city ?? 'montevideo'}`)}
        value={text}
        onChangeText={changeText}
        maxLength={getMaxLength(vListingFilters.entries.neighborhood)}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.size > 0 && (
        <ChipRow>
          {[...suggestions].map((name) => (
            <Chip
              key={name}
              icon="map-marker-outline"
              label={name}
              onPress={() => changeText(name)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
