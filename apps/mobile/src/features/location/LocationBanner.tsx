import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showSheet } from '@/components/ActionSheet';
import { Banner } from '@/components/Banner';

import { TownSearch } from './TownSearch';
import type { OriginFallback } from './useOrigin';

/** Explains where distances are measured from while the phone's position is unknown. */
export function LocationBanner({ fallback }: { fallback: OriginFallback | undefined }): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  if (!fallback) {
    return null;
  }
  const { reason, placeName, canChooseTown } = fallback;
  const action = canChooseTown
    ? {
        label: t('location.chooseTown'),
        onPress: () => showSheet({ title: t('location.chooseTown'), content: <TownSearch /> }),
      }
    : { label: t('common:actions.openSettings'), onPress: () => void openSettings() };
  const message = placeName
    ? t(`location.${reason}.withPlace`, { place: placeName })
    : t(`location.${reason}.withoutPlace`);
  return <Banner tone="guide" icon="map-marker-off-outline" message={message} action={action} />;
}
