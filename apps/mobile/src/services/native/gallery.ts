import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { Gallery } from '../photos';

function listUris(result: Awaited<ReturnType<typeof getPendingResultAsync>>): string[] {
  const assets = result && 'assets' in result ? result.assets : null;
  return assets?.map((asset) => asset.uri) ?? [];
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && /PERMISSION/.test(String(error.code));
}

export const nativeGallery: Gallery = {
  // The system picker needs no permission, so none is requested first.
  async pickPhotos(maxCount) {
    try {
      const result = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      });
      return listUris(result);
    } catch (error) {
      if (isPermissionError(error)) return 'denied';
      throw error;
    }
  },
  takePendingPhotos: async () => listUris(await getPendingResultAsync()),
};
