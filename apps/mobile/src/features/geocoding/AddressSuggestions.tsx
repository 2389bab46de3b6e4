import type { ReactNode } from 'react';

import type { GeocodePrecision, GeocodeResult } from '@/api/generated';
import { Card, DividedRows } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';

const iconsByPrecision: Record<GeocodePrecision, IconName> = {
  address: 'map-marker',
  intersection: 'sign-direction',
  street: 'road-variant',
  neighborhood: 'home-group',
  locality: 'city-variant-outline',
};

/** Returns "Pocitos, Montevideo" or "Maldonado", without repeating a name. */
function describeArea({ label, neighborhood, locality, department }: GeocodeResult): string {
  const names = Array.from(new Set([neighborhood, locality, department]));
  return names
    .filter((name) => name !== label)
    .slice(0, 2)
    .join(', ');
}

interface AddressSuggestionsProps {
  results: GeocodeResult[];
  onSelect(result: GeocodeResult): void;
}

export function AddressSuggestions({ results, onSelect }: AddressSuggestionsProps): ReactNode {
  return (
    <Card>
      <DividedRows>
        {results.map((result) => (
          <ListRow
            key={`${result.label} ${result.lat} ${result.lng}`}
            icon={iconsByPrecision[result.precision]}
            label={result.label}
            description={describeArea(result)}
            trailing={<Icon name="arrow-top-left" size={18} color="textMuted" />}
            onPress={() => onSelect(result)}
          />
        ))}
      </DividedRows>
    </Card>
  );
}
