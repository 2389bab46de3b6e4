import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GeocodeResult } from '@/api/generated';
import { closeSheet } from '@/components/ActionSheet';
import { Input } from '@/components/Input';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { AddressSuggestions } from '@/features/geocoding/AddressSuggestions';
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
      {results.length > 0 && <AddressSuggestions results={results} onSelect={chooseTown} />}
      {results.length === 0 && <Text color="textMuted">{t(`location.townStatus.${status}`)}</Text>}
    </Column>
  );
}
