import { useTranslation } from 'react-i18next';

import type { MapCluster, MapMarkers, MapPin } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import { formatNumber } from '@/format/number';
import { useLanguage } from '@/i18n/useLanguage';
import type { MapMarker } from '@/services/map';
import type { Tone } from '@/theme/colors';
import { useThemeName } from '@/theme/useColors';

import { ClusterPin, PricePin, TeardropPin } from './markerViews';

export interface PinStyle {
  tone: Tone;
  /** Draws each pin as a label, such as its price. */
  formatPinText?(pin: MapPin): string;
  /** The icon in a pin that has no label. */
  pinIcon?: IconName;
}

interface ResultMarkerOptions extends PinStyle {
  selectedId: string | undefined;
  onPinPress(id: string): void;
  onClusterPress(cluster: MapCluster): void;
}

/** Converts the server's pins and clusters to markers. */
export function useResultMarkers(
  results: MapMarkers | undefined,
  options: ResultMarkerOptions,
): MapMarker[] {
  const { tone, formatPinText, pinIcon, selectedId, onPinPress, onClusterPress } = options;
  const { t } = useTranslation('map');
  const language = useLanguage();
  const themeName = useThemeName();

  function buildClusterMarker(cluster: MapCluster): MapMarker {
    const text = formatNumber(cluster.count, language);
    return {
      id: cluster.bounds,
      lat: cluster.lat,
      lng: cluster.lng,
      label: t('resultCount', { count: cluster.count, total: text }),
      view: <ClusterPin text={text} />,
      viewKey: ['cluster', themeName, text].join(),
      anchor: 'center',
      onPress: () => onClusterPress(cluster),
    };
  }

  function buildPinMarker(pin: MapPin): MapMarker {
    const text = formatPinText?.(pin);
    const isSelected = pin.id === selectedId;
    return {
      id: pin.id,
      lat: pin.lat,
      lng: pin.lng,
      label: text ?? pin.title ?? t('pin'),
      view: text ? (
        <PricePin text={text} isSelected={isSelected} />
      ) : (
        <TeardropPin color={`${tone}Text`} icon={pinIcon} isSelected={isSelected} />
      ),
      viewKey: ['pin', themeName, text, isSelected].join(),
      anchor: text ? 'center' : 'bottom',
      onPress: () => onPinPress(pin.id),
    };
  }

  return results
    ? [...results.clusters.map(buildClusterMarker), ...results.pins.map(buildPinMarker)]
    : [];
}
