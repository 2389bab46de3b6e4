import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { showToast } from '@/components/Toast';
import { type Draft, openDraft } from '@/forms/drafts';
import { i18n } from '@/i18n';
import { useServices } from '@/services';
import type { Gallery } from '@/services/photos';

import { showPermissionSheet } from './permissionSheet';

/** Names the form whose picker is open. Android may destroy the app's activity meanwhile. */
function openPickMarker(): Draft<{ pathname: string }> {
  return openDraft('photo/pick');
}

async function pickPhotos(gallery: Gallery, pathname: string, maxCount: number): Promise<string[]> {
  const marker = openPickMarker();
  await marker.write({ pathname });
  const result = await gallery.pickPhotos(maxCount).finally(marker.remove);
  if (result === 'denied') {
    showPermissionSheet('gallery');
    return [];
  }
  return result;
}

async function recoverPhotos(gallery: Gallery, pathname: string): Promise<string[]> {
  const marker = openPickMarker();
  if (marker.read()?.pathname !== pathname) return [];
  await marker.remove();
  return gallery.takePendingPhotos();
}

/** Returns a function that opens the gallery. The result of an interrupted pick arrives on mount. */
export function useGalleryPicker(onPick: (uris: string[]) => void): (maxCount: number) => void {
  const { gallery } = useServices();
  const pathname = usePathname();
  // The picker closes before it has copied the files, so the form can change before the result arrives.
  const latestOnPick = useRef(onPick);
  useEffect(() => {
    latestOnPick.current = onPick;
  });

  function deliverResult(result: Promise<string[]>): void {
    result.then(
      (uris) => uris.length > 0 && latestOnPick.current(uris),
      () => showToast(i18n.t('photo:unreadable'), 'alert-circle-outline'),
    );
  }

  const recoverPick = useEffectEvent(() => deliverResult(recoverPhotos(gallery, pathname)));
  useEffect(() => recoverPick(), []);

  return (maxCount) => deliverResult(pickPhotos(gallery, pathname, maxCount));
}
