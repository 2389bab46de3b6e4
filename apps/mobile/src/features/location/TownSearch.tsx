import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GeocodeResult } from '@/api/generated';
import { closeSheet } from '@/components/ActionSheet';
import { Input } from '@/components/Input';
import { ListRow } from '@/components/ListRow';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useGeocodeResults } from '@/features/geocoding/useGeocodeResults';

import { useTownStore } from './town';

function chooseTown({ locality, label, lat, lng }: GeocodeResult): void {
  useTownStore.setState({ town: { name: locality || label, center: { lat, lng } } });
  closeSheet();
}

export function TownSearch(): ReactNode {
  const { t } = useTranslation('map');
  const [text, setText] = useState('');
  const { results, status } = useGeocodeResults(text, { precision: 'locality' });
  return (
    <Column gap={8} minHeight={220}>
      <Input
        isPill
        autoCorrect={false}
        label={t('location.townPlaceholder')}
        placeholder={t('location.townPlaceholder')}
        value={text}
        onChangeText={setText}
      />
      {results.map((town) => (
        <ListRow
          key={town.label}
          icon="map-marker-outline"
          label={town.label}
          onPress={() => chooseTown(town)}
        />
      ))}
      {results.length === 0 && <Text color="textMuted">{t(`location.townStatus.${status}`)}</Text>}
    </Column>
  );
}
