import { keepPreviousData, type QueryKey, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapCluster, MapMarkers } from '@/api/generated';
import { Chip, ChipRow } from '@/components/Chip';
import { OfflineBar } from '@/components/OfflineBar';
import { ScrollPage } from '@/components/ScrollPage';
import { Column } from '@/components/Stack';
import { StateMessage } from '@/components/StateMessage';
import { useAndroidBack } from '@/components/useAndroidBack';
import { LocateButton } from '@/features/location/LocateButton';
import { roundCoordinates } from '@/features/location/rounding';
import { useLanguage } from '@/i18n/useLanguage';
import { useServices } from '@/services';
import type { Coordinates, MapBounds, MapHandle, MapMarker, MapView } from '@/services/map';
import { usePreferences } from '@/session/preferences';
import { sizes } from '@/theme/tokens';
import { useThemeName } from '@/theme/useColors';

import {
  buildBoundsAround,
  cityBounds,
  formatBounds,
  getSpan,
  NEIGHBORHOOD_SPAN,
  parseBounds,
} from './bounds';
import { MapStatus } from './MapStatus';
import { PositionDot } from './markerViews';
import { type PinStyle, useResultMarkers } from './useResultMarkers';

/** About 20 m. Zooming would not separate a cluster smaller than this, so it opens as a list. */
const MIN_CLUSTER_SPAN = 0.0002;
const CLUSTER_ZOOM_MARGIN = 2.5;
/** Keeps Google's logo, which its terms require, in view. */
const ATTRIBUTION_HEIGHT = 32;

interface MapScreenProps extends PinStyle {
  /** Identifies the filters, without the bounds. */
  queryKey: QueryKey;
  fetchMarkers(bounds: string, signal: AbortSignal): Promise<{ data: MapMarkers }>;
  /** The list's filter chips. */
  filters: ReactNode;
  /** Shown under the chips. */
  banner?: ReactNode;
  /** The list's `bounds` filter, where the map opens. */
  area?: string;
  onSearchArea(bounds: string): void;
  onShowList(): void;
  renderPreview(id: string): ReactNode;
}

function ResultMap({
  MapView,
  initialBounds,
  ...props
}: MapScreenProps & { MapView: MapView; initialBounds: MapBounds }): ReactNode {
  const { t } = useTranslation('map');
  const insets = useSafeAreaInsets();
  const themeName = useThemeName();
  const isFocused = useIsFocused();
  const mapRef = useRef<MapHandle>(null);
  const [bounds, setBounds] = useState(formatBounds(initialBounds));
  const [selectedId, setSelectedId] = useState<string>();
  const [position, setPosition] = useState<Coordinates>();
  const query = useQuery({
    queryKey: [...props.queryKey, bounds],
    queryFn: async ({ signal }) => (await props.fetchMarkers(bounds, signal)).data,
    placeholderData: keepPreviousData,
    // Android keeps a marker that is removed while the map is detached.
    enabled: isFocused,
    meta: { persistence: 'none' },
  });

  function showAreaAsList(areaBounds: string): void {
    props.onSearchArea(areaBounds);
    props.onShowList();
  }

  function openCluster(cluster: MapCluster): void {
    const span = getSpan(parseBounds(cluster.bounds));
    if (span < MIN_CLUSTER_SPAN) {
      showAreaAsList(cluster.bounds);
    } else {
      mapRef.current?.showBounds(buildBoundsAround(cluster, span * CLUSTER_ZOOM_MARGIN));
    }
  }

  function showPosition(coordinates: Coordinates): void {
    setPosition(coordinates);
    mapRef.current?.showBounds(buildBoundsAround(roundCoordinates(coordinates), NEIGHBORHOOD_SPAN));
  }

  const resultMarkers = useResultMarkers(query.data, {
    ...props,
    selectedId,
    onPinPress: setSelectedId,
    onClusterPress: openCluster,
  });
  const positionMarkers: MapMarker[] = position
    ? [
        {
          ...position,
          id: 'position',
          label: t('youAreHere'),
          view: <PositionDot />,
          viewKey: 'position',
          anchor: 'center',
        },
      ]
    : [];
  const selectedPin = query.data?.pins.find((pin) => pin.id === selectedId);

  return (
    <Column flex={1} overflow="hidden">
      <MapView
        ref={mapRef}
        label={t('map')}
        initialBounds={initialBounds}
        markers={[...positionMarkers, ...resultMarkers]}
        isDark={themeName === 'dark'}
        onBoundsChange={(visibleBounds) => setBounds(formatBounds(visibleBounds))}
        onPress={() => setSelectedId(undefined)}
      />
      <Column
        gap={12}
        paddingTop={12}
        paddingHorizontal={sizes.pageGutter}
        pointerEvents="box-none"
      >
        <ChipRow>
          <Chip icon="format-list-bulleted" label={t('list')} onPress={props.onShowList} />
          {props.filters}
        </ChipRow>
        {props.banner}
        <MapStatus query={query} onSearchArea={() => showAreaAsList(bounds)} />
      </Column>
      <Column
        marginTop="auto"
        gap={8}
        paddingHorizontal={sizes.pageGutter}
        paddingBottom={insets.bottom + ATTRIBUTION_HEIGHT}
        pointerEvents="box-none"
      >
        <Column alignSelf="flex-end">
          <LocateButton onLocated={showPosition} />
        </Column>
        {selectedPin && props.renderPreview(selectedPin.id)}
      </Column>
    </Column>
  );
}

/** The map of rentals, services or events. It takes the list's place in its tab. */
export function MapScreen(props: MapScreenProps): ReactNode {
  const { t } = useTranslation('map');
  const { MapView } = useServices();
  const city = usePreferences((state) => state.city);
  const themeName = useThemeName();
  const language = useLanguage();
  useAndroidBack(props.onShowList, useIsFocused());
  if (!MapView) {
    return (
      <ScrollPage>
        <StateMessage
          icon="map-outline"
          tone={props.tone}
          title={t('unavailableTitle')}
          message={t('unavailableMessage')}
          action={{ label: t('showList'), onPress: props.onShowList }}
        />
      </ScrollPage>
    );
  }
  return (
    <>
      <OfflineBar />
      <ResultMap
        // The theme and the language change while the map is detached, and replace every marker.
        key={`${city}/${themeName}/${language}`}
        MapView={MapView}
        initialBounds={props.area ? parseBounds(props.area) : cityBounds[city]}
        {...props}
      />
    </>
  );
}
