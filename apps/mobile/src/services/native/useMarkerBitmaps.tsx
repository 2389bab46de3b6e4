import { type ReactNode, useState } from 'react';
import { Platform, View } from 'react-native';
import ViewShot from 'react-native-view-shot';

import type { MapMarker } from '../map';

interface MarkerBitmaps {
  /** A marker with no `bitmapUri` is drawn from its view. */
  drawableMarkers: { marker: MapMarker; bitmapUri?: string | null }[];
  /** Must be mounted, under the map, for the missing bitmaps to be captured. */
  captureViews: ReactNode;
}

/** Android clips a marker made of views, so there each distinct view is captured as a bitmap first. */
export function useMarkerBitmaps(markers: MapMarker[]): MarkerBitmaps {
  const [urisByViewKey, setUrisByViewKey] = useState<Record<string, string | null>>({});
  if (Platform.OS !== 'android') {
    return { drawableMarkers: markers.map((marker) => ({ marker })), captureViews: null };
  }

  function storeUri(viewKey: string, uri: string | null): void {
    setUrisByViewKey((uris) => ({ ...uris, [viewKey]: uri }));
  }

  const missingViews = new Map(
    markers
      .filter(({ viewKey }) => !(viewKey in urisByViewKey))
      .map(({ viewKey, view }) => [viewKey, view]),
  );
  return {
    drawableMarkers: markers
      .filter(({ viewKey }) => viewKey in urisByViewKey)
      .map((marker) => ({ marker, bitmapUri: urisByViewKey[marker.viewKey] })),
    captureViews: (
      <View aria-hidden>
        {[...missingViews].map(([viewKey, view]) => (
          <ViewShot
            key={viewKey}
            captureMode="mount"
            style={{ position: 'absolute' }}
            onCapture={(uri) => storeUri(viewKey, uri)}
            onCaptureFailure={() => storeUri(viewKey, null)}
          >
            {view}
          </ViewShot>
        ))}
      </View>
    ),
  };
}
