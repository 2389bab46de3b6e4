import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import NativeMapView, {
  type LatLng,
  Marker,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';

import type { Coordinates, MapBounds, MapViewProps } from '../map';
import { darkMapStyle, lightMapStyle } from './mapStyles';
import { useMarkerBitmaps } from './useMarkerBitmaps';

const CAMERA_DURATION_MS = 300;

function convertToRegion({ south, west, north, east }: MapBounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function convertToBounds({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): MapBounds {
  return {
    south: latitude - latitudeDelta / 2,
    west: longitude - longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
  };
}

function convertToCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

export function GoogleMapView({
  ref,
  label,
  initialBounds,
  markers,
  isDark,
  isStatic,
  onBoundsChange,
  onPress,
}: MapViewProps): ReactNode {
  const mapRef = useRef<NativeMapView>(null);
  const { drawableMarkers, captureViews } = useMarkerBitmaps(markers);
  async function moveCamera(bounds: MapBounds): Promise<void> {
    const duration = (await AccessibilityInfo.isReduceMotionEnabled()) ? 0 : CAMERA_DURATION_MS;
    mapRef.current?.animateToRegion(convertToRegion(bounds), duration);
  }

  useImperativeHandle(ref, () => ({ showBounds: (bounds) => void moveCamera(bounds) }));

  return (
    <View style={StyleSheet.absoluteFill}>
      {captureViews}
      <NativeMapView
        ref={mapRef}
        aria-label={label}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        initialRegion={convertToRegion(initialBounds)}
        customMapStyle={isDark ? darkMapStyle : lightMapStyle}
        liteMode={isStatic}
        scrollEnabled={!isStatic}
        zoomEnabled={!isStatic}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onRegionChangeComplete={(region) => onBoundsChange?.(convertToBounds(region))}
        onPress={({ nativeEvent }) => {
          // A marker's press also bubbles to the map.
          if (nativeEvent.action !== 'marker-press')
            onPress?.(convertToCoordinates(nativeEvent.coordinate));
        }}
      >
        {drawableMarkers.map(({ marker, bitmapUri }) => (
          <Marker
            key={`${marker.id}/${marker.viewKey}`}
            aria-label={marker.label}
            coordinate={{ latitude: marker.lat, longitude: marker.lng }}
            anchor={{ x: 0.5, y: marker.anchor === 'bottom' ? 1 : 0.5 }}
            image={bitmapUri ? { uri: bitmapUri } : undefined}
            draggable={Boolean(marker.onDragEnd)}
            onDragEnd={({ nativeEvent }) =>
              marker.onDragEnd?.(convertToCoordinates(nativeEvent.coordinate))
            }
            onPress={() => marker.onPress?.()}
          >
            {bitmapUri ? null : marker.view}
          </Marker>
        ))}
      </NativeMapView>
    </View>
  );
}
