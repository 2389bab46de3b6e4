import { type ReactNode, useImperativeHandle, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import type { MapBounds, MapMarker, MapViewProps } from '@/services/map';

import {
  type Camera,
  fitCamera,
  getVisibleBounds,
  projectCoordinates,
  unprojectPoint,
} from './camera';
import { Terrain } from './Terrain';
import { useDrag } from './useDrag';

/** Used until the first layout, which never comes in Jest. */
const DEFAULT_SIZE = { width: 390, height: 600 };
const MARKER_BOX_SIZE = 160;

function Marker({ marker, camera }: { marker: MapMarker; camera: Camera }): ReactNode {
  const { x, y } = projectCoordinates(camera, marker);
  const [offset, dragProps] = useDrag({
    onDragEnd: (end) => marker.onDragEnd?.(unprojectPoint(camera, { x: x + end.x, y: y + end.y })),
  });
  const isCentered = marker.anchor === 'center';
  return (
    <View
      style={[
        styles.markerBox,
        {
          left: x + offset.x - MARKER_BOX_SIZE / 2,
          top: y + offset.y - (isCentered ? MARKER_BOX_SIZE / 2 : MARKER_BOX_SIZE),
          justifyContent: isCentered ? 'center' : 'flex-end',
        },
      ]}
    >
      {marker.onPress ? (
        <Touchable label={marker.label} onPress={marker.onPress}>
          {marker.view}
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={marker.label} {...(marker.onDragEnd && dragProps)}>
          {marker.view}
        </View>
      )}
    </View>
  );
}

/** A map that pans, zooms and drags a pin over a drawn coast. */
export function StandInMapView({
  ref,
  label,
  initialBounds,
  markers,
  isDark,
  isStatic,
  onBoundsChange,
  onPress,
}: MapViewProps): ReactNode {
  const [size, setSize] = useState(DEFAULT_SIZE);
  const [bounds, setBounds] = useState(initialBounds);
  const cameraBeforeDrag = fitCamera(bounds, size);

  function showBounds(newBounds: MapBounds): void {
    setBounds(newBounds);
    onBoundsChange?.(getVisibleBounds(fitCamera(newBounds, size)));
  }

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
      onBoundsChange?.(getVisibleBounds(fitCamera(bounds, layout)));
    }
  }

  useImperativeHandle(ref, () => ({ showBounds }));
  const [offset, dragProps] = useDrag({
    onDragEnd: (end) => showBounds(getVisibleBounds(cameraBeforeDrag, end)),
    onTap: (point) => onPress?.(unprojectPoint(cameraBeforeDrag, point)),
  });
  const camera = fitCamera(getVisibleBounds(cameraBeforeDrag, offset), size);

  return (
    <View testID="map" style={styles.map} onLayout={updateSize}>
      <Terrain camera={camera} isDark={isDark} />
      <View
        accessible
        role="img"
        aria-label={label}
        style={StyleSheet.absoluteFill}
        {...(!isStatic && dragProps)}
      />
      {markers.map((marker) => (
        <Marker key={marker.id} marker={marker} camera={camera} />
      ))}
      {!isStatic && (
        <View style={styles.zoomControls}>
          <IconButton
            isFloating
            icon="plus"
            label="Zoom in"
            onPress={() => showBounds(getVisibleBounds(camera, undefined, 2))}
          />
          <IconButton
            isFloating
            icon="minus"
            label="Zoom out"
            onPress={() => showBounds(getVisibleBounds(camera, undefined, 0.5))}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  markerBox: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  zoomControls: { position: 'absolute', left: 4, top: '50%', marginTop: -48 },
});
