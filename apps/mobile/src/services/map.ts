import type { ComponentType, ReactElement, Ref } from 'react';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface MapMarker extends Coordinates {
  id: string;
  /** What a screen reader says. */
  label: string;
  view: ReactElement;
  /** Equal for markers whose views look the same, so that they can share a bitmap. */
  viewKey: string;
  /** The point of the view that lies on the coordinates. */
  anchor: 'center' | 'bottom';
  onPress?(): void;
  /** Makes the marker draggable. */
  onDragEnd?(coordinates: Coordinates): void;
}

export interface MapHandle {
  showBounds(bounds: MapBounds): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  label: string;
  initialBounds: MapBounds;
  markers: MapMarker[];
  isDark: boolean;
  /** A picture that takes no gestures. */
  isStatic?: boolean;
  onBoundsChange?(bounds: MapBounds): void;
  onPress?(coordinates: Coordinates): void;
}

/** Fills its parent. */
export type MapView = ComponentType<MapViewProps>;
