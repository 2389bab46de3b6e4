import type { MapStyleElement } from 'react-native-maps';

import { darkMapColors, lightMapColors } from '@/theme/mapColors';

function buildMapStyle(colors: typeof lightMapColors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
  ];
}

export const lightMapStyle = buildMapStyle(lightMapColors);
export const darkMapStyle = buildMapStyle(darkMapColors);
