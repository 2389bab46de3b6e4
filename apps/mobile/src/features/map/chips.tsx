import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';

export function ShowMapChip({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation('map');
  return <Chip icon="map-outline" label={t('map')} onPress={onPress} />;
}

/** Shown on a list that "Search this area" has narrowed. */
export function MapAreaChip({ onClear }: { onClear(): void }): ReactNode {
  const { t } = useTranslation('map');
  return <Chip isSelected label={t('mapArea')} trailingIcon="close" onPress={onClear} />;
}
