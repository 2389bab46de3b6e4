import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { TouchableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useServices } from '@/services';
import type { Coordinates } from '@/services/map';
import type { Tone } from '@/theme/colors';
import { useThemeName } from '@/theme/useColors';

import { BLOCK_SPAN, buildBoundsAround } from './bounds';
import { TeardropPin } from './markerViews';

interface MapPreviewProps {
  coordinates: Coordinates;
  /** The address or the venue. */
  label: string;
  tone: Tone;
}

function buildMapsAppUrl({ lat, lng }: Coordinates, label: string): string {
  return Platform.OS === 'ios'
    ? `maps:?ll=${lat},${lng}&q=${encodeURIComponent(label)}`
    : `geo:${lat},${lng}?q=${lat},${lng}`;
}

/** A still map of one point. Pressing it opens the phone's maps app. */
export function MapPreview({ coordinates, label, tone }: MapPreviewProps): ReactNode {
  const { t } = useTranslation('map');
  const { MapView } = useServices();
  const themeName = useThemeName();
  const { lat, lng } = coordinates;

  function openMapsApp(): void {
    openURL(buildMapsAppUrl(coordinates, label)).catch(() =>
      showToast(t('noMapsApp'), 'alert-circle-outline'),
    );
  }

  return (
    <TouchableCard label={t('openInMaps', { place: label })} onPress={openMapsApp}>
      {MapView && (
        <Column height={150} overflow="hidden" pointerEvents="none" aria-hidden>
          <MapView
            key={`${lat},${lng}`}
            isStatic
            label={t('map')}
            isDark={themeName === 'dark'}
            initialBounds={buildBoundsAround(coordinates, BLOCK_SPAN)}
            markers={[
              {
                id: 'pin',
                lat,
                lng,
                label,
                view: <TeardropPin color={`${tone}Text`} />,
                viewKey: themeName,
                anchor: 'bottom',
              },
            ]}
          />
        </Column>
      )}
      <Row gap={8} minHeight={48} paddingHorizontal={14} paddingVertical={10}>
        <Icon name="map-marker-outline" size={20} color={`${tone}Text`} />
        <Text flex={1}>{label}</Text>
        <Icon name="open-in-new" size={18} color="textMuted" />
      </Row>
    </TouchableCard>
  );
}
