import { type ReactNode, useId } from 'react';
import Svg, { Defs, Path, Pattern, Polygon, Rect } from 'react-native-svg';

import { darkMapColors, lightMapColors } from '@/theme/mapColors';

import { type Camera, projectCoordinates } from './camera';

type Outline = [lat: number, lng: number][];

/** A freehand sketch of Uruguay, from Carmelo along the coast and back by the borders. */
// prettier-ignore
const LAND: Outline = [
  [-34.0, -58.32], [-34.48, -57.87], [-34.46, -57.15], [-34.78, -56.45], [-34.89, -56.36],
  [-34.905, -56.26], [-34.873, -56.24], [-34.874, -56.21], [-34.895, -56.2], [-34.903, -56.217],
  [-34.912, -56.215], [-34.914, -56.19], [-34.917, -56.172], [-34.926, -56.171], [-34.936, -56.16],
  [-34.922, -56.148], [-34.913, -56.144], [-34.913, -56.133], [-34.903, -56.12], [-34.899, -56.1],
  [-34.902, -56.08], [-34.89, -56.05], [-34.78, -55.76], [-34.8, -55.4], [-34.9, -55.26],
  [-34.91, -55.04], [-34.922, -54.98], [-34.942, -54.95], [-34.955, -54.945], [-34.965, -54.956],
  [-34.975, -54.952], [-34.96, -54.93], [-34.94, -54.89], [-34.91, -54.82], [-34.85, -54.63],
  [-34.67, -54.15], [-34.4, -53.77], [-33.75, -53.37], [-33.15, -53.5], [-32.7, -53.15],
  [-31.9, -54.1], [-30.85, -55.55], [-31.08, -56.0], [-30.1, -56.85], [-30.2, -57.65],
  [-31.4, -58.0], [-32.4, -58.2], [-33.1, -58.1], [-33.15, -58.4],
];

// prettier-ignore
const PARKS: Outline[] = [
  [[-34.91, -56.17], [-34.91, -56.165], [-34.925, -56.162], [-34.925, -56.169]],
  [[-34.892, -56.163], [-34.891, -56.15], [-34.898, -56.15], [-34.899, -56.161]],
  [[-34.852, -56.212], [-34.853, -56.198], [-34.863, -56.2], [-34.862, -56.213]],
];

const BLOCK_DEGREES = 0.001;
const MIN_BLOCK_PIXELS = 24;

export function Terrain({ camera, isDark }: { camera: Camera; isDark: boolean }): ReactNode {
  const patternId = useId();
  const colors = isDark ? darkMapColors : lightMapColors;
  const origin = projectCoordinates(camera, { lat: -34.9, lng: -56.16 });
  let blockSize = BLOCK_DEGREES * camera.pixelsPerDegree;
  while (blockSize < MIN_BLOCK_PIXELS) blockSize *= 2;

  function formatPoints(outline: Outline): string {
    return outline
      .map(([lat, lng]) => projectCoordinates(camera, { lat, lng }))
      .map(({ x, y }) => `${x},${y}`)
      .join(' ');
  }

  return (
    <Svg width={camera.width} height={camera.height}>
      <Defs>
        <Pattern
          id={patternId}
          width={blockSize}
          height={blockSize}
          patternUnits="userSpaceOnUse"
          patternTransform={`translate(${origin.x} ${origin.y}) rotate(-24)`}
        >
          <Rect width={blockSize} height={blockSize} fill={colors.land} />
          <Path
            d={`M0 ${blockSize}V0H${blockSize}`}
            fill="none"
            stroke={colors.road}
            strokeWidth={6}
          />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={colors.water} />
      <Polygon
        points={formatPoints(LAND)}
        fill={`url(#${patternId})`}
        stroke={colors.beach}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      {PARKS.map((park, index) => (
        <Polygon key={index} points={formatPoints(park)} fill={colors.park} />
      ))}
    </Svg>
  );
}
