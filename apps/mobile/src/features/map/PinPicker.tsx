import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { City } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconLabel } from '@/components/IconLabel';
import { Column, Row } from '@/components/Stack';
import { LocateButton } from '@/features/location/LocateButton';
import { useServices } from '@/services';
import type { Coordinates, MapHandle, MapMarker } from '@/services/map';
import { useThemeName } from '@/theme/useColors';

import { BLOCK_SPAN, buildBoundsAround, cityBounds, getCenter } from './bounds';
import { TeardropPin } from './markerViews';

interface PinPickerProps {
  value: Coordinates | null;
  /** Called for the user's own moves only. */
  onChange(value: Coordinates): void;
  /** Shown until there is a pin. */
  city: City;
  caption: string;
}

/** A build with no map key can still set a pin, so that saving is never blocked. */
function PinPickerWithoutMap({ value, onChange, city }: PinPickerProps): ReactNode {
  const { t } = useTranslation('map');
  return (
    <Card gap={8} padding={14}>
      <IconLabel
        icon={value ? 'map-marker-check-outline' : 'map-marker-question-outline'}
        label={value ? t('pinSet') : t('pinMissing')}
      />
      <Row gap={8} justifyContent="space-between">
        <Button
          isCompact
          variant="secondary"
          flexShrink={1}
          label={t('useCityCenter')}
          onPress={() => onChange(getCenter(cityBounds[city]))}
        />
        <LocateButton onLocated={onChange} />
      </Row>
    </Card>
  );
}

/** A map on which a tap or a drag sets one pin. */
export function PinPicker(props: PinPickerProps): ReactNode {
  const { value, onChange, city, caption } = props;
  const { t } = useTranslation('map');
  const { MapView } = useServices();
  const themeName = useThemeName();
  const mapRef = useRef<MapHandle>(null);
  const pinSetOnMap = useRef<Coordinates>(null);
  const { lat, lng } = value ?? {};

  // The map recenters on `value` unless a tap or a drag on the map set it.
  useEffect(() => {
    if (lat === undefined || lng === undefined) {
      mapRef.current?.showBounds(cityBounds[city]);
    } else if (pinSetOnMap.current?.lat !== lat || pinSetOnMap.current.lng !== lng) {
      mapRef.current?.showBounds(buildBoundsAround({ lat, lng }, BLOCK_SPAN));
    }
  }, [lat, lng, city]);

  if (!MapView) {
    return <PinPickerWithoutMap {...props} />;
  }

  function movePin(coordinates: Coordinates): void {
    pinSetOnMap.current = coordinates;
    onChange(coordinates);
  }

  const markers: MapMarker[] = value
    ? [
        {
          ...value,
          id: 'pin',
          label: t('pin'),
          view: <TeardropPin color="createFill" />,
          viewKey: themeName,
          anchor: 'bottom',
          onDragEnd: movePin,
        },
      ]
    : [];

  return (
    <Card>
      <Column
        height={200}
        overflow="hidden"
        alignItems="flex-end"
        justifyContent="flex-end"
        padding={4}
      >
        <MapView
          ref={mapRef}
          label={t('map')}
          isDark={themeName === 'dark'}
          initialBounds={value ? buildBoundsAround(value, BLOCK_SPAN) : cityBounds[city]}
          markers={markers}
          onPress={movePin}
        />
        <LocateButton onLocated={onChange} />
      </Column>
      <Row paddingHorizontal={14} paddingVertical={12}>
        <IconLabel icon="gesture-tap" label={caption} />
      </Row>
    </Card>
  );
}
