import { getCenter } from '@/features/map/bounds';
import type { Coordinates, MapBounds } from '@/services/map';

/** The length of a degree of longitude on Uruguay's coast, in degrees of latitude. */
const LONGITUDE_RATIO = 0.82;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Camera extends Size {
  center: Coordinates;
  pixelsPerDegree: number;
}

export function fitCamera(bounds: MapBounds, { width, height }: Size): Camera {
  const pixelsPerDegree = Math.min(
    height / (bounds.north - bounds.south),
    width / ((bounds.east - bounds.west) * LONGITUDE_RATIO),
    1e6,
  );
  return { width, height, center: getCenter(bounds), pixelsPerDegree };
}

export function projectCoordinates(
  { width, height, center, pixelsPerDegree }: Camera,
  { lat, lng }: Coordinates,
): Point {
  return {
    x: width / 2 + (lng - center.lng) * LONGITUDE_RATIO * pixelsPerDegree,
    y: height / 2 - (lat - center.lat) * pixelsPerDegree,
  };
}

export function unprojectPoint(
  { width, height, center, pixelsPerDegree }: Camera,
  { x, y }: Point,
): Coordinates {
  return {
    lat: center.lat - (y - height / 2) / pixelsPerDegree,
    lng: center.lng + (x - width / 2) / (LONGITUDE_RATIO * pixelsPerDegree),
  };
}

/** The visible bounds after the map is dragged by `offset` pixels and magnified by `zoomFactor`. */
export function getVisibleBounds(
  camera: Camera,
  offset: Point = { x: 0, y: 0 },
  zoomFactor = 1,
): MapBounds {
  const zoomedCamera = { ...camera, pixelsPerDegree: camera.pixelsPerDegree * zoomFactor };
  const northWest = unprojectPoint(zoomedCamera, { x: -offset.x, y: -offset.y });
  const southEast = unprojectPoint(zoomedCamera, {
    x: camera.width - offset.x,
    y: camera.height - offset.y,
  });
  return { south: southEast.lat, west: northWest.lng, north: northWest.lat, east: southEast.lng };
}
