import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

import type { OriginFallback } from './useOrigin';

/** Explains where distances are measured from while the phone's position is unknown. */
export function LocationBanner({ fallback }: { fallback: OriginFallback | undefined }): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  if (!fallback) {
    return null;
  }
  const { reason, placeName } = fallback;
  const action = { label: t('common:actions.openSettings'), onPress: () => void openSettings() };
  const message = placeName
    ? t(`location.${reason}.withPlace`, { place: placeName })
    : t(`location.${reason}.withoutPlace`);
  return <Banner tone="guide" icon="map-marker-off-outline" message={message} action={action} />;
}
