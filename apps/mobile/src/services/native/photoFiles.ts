import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { LocalPhoto, PhotoFiles } from '../photos';

const MAX_WIDTH = 1600;
/** Keeps a scrolling screenshot under the server's pixel limit. */
const MAX_HEIGHT = 3 * MAX_WIDTH;
const MAX_BYTES = 5_000_000;
const JPEG_QUALITIES = [0.8, 0.6, 0.4];
const EXTENSION = '.jpg';

/** Paths are built on each use, since an update can move an iOS app's document directory. */
function getAccountDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'photos', userId);
}

function getFile({ userId, id }: LocalPhoto): File {
  return new File(getAccountDirectory(userId), id + EXTENSION);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** The manipulator would enlarge a small image, so only a large one is resized. */
async function renderWithinLimits(sourceUri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const original = await context.renderAsync();
    const scale = Math.min(MAX_WIDTH / original.width, MAX_HEIGHT / original.height);
    if (scale >= 1) return original;
    const width = Math.round(original.width * scale);
    original.release();
    return await context.resize({ width }).renderAsync();
  } finally {
    context.release();
  }
}

async function saveJpeg(image: ImageRef): Promise<File> {
  for (const compress of JPEG_QUALITIES) {
    const file = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri);
    if (file.size <= MAX_BYTES) return file;
    file.delete();
  }
  throw new Error(`JPEG of ${image.width} x ${image.height} px exceeds ${MAX_BYTES} bytes`);
}

export const nativePhotoFiles: PhotoFiles = {
  async importPhoto(photo, sourceUri) {
    const image = await renderWithinLimits(sourceUri);
    const cacheFile = await saveJpeg(image).finally(() => image.release());
    getAccountDirectory(photo.userId).create({ intermediates: true, idempotent: true });
    await cacheFile.move(getFile(photo));
    // The camera and the picker leave a full-size copy, with its location tags, in the cache.
    if (sourceUri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(sourceUri));
  },
  async findUri(photo) {
    const file = getFile(photo);
    return file.exists ? file.uri : null;
  },
  buildUploadBody(uri) {
    const body = new FormData();
    // React Native streams a part with these fields from disk. The DOM types know only Blob.
    body.append('file', { uri, name: `photo${EXTENSION}`, type: 'image/jpeg' } as unknown as Blob);
    return body;
  },
  async listIds(userId) {
    const directory = getAccountDirectory(userId);
    return directory.exists ? directory.list().map(({ name }) => name.replace(EXTENSION, '')) : [];
  },
  deletePhoto: async (photo) => deleteIfPresent(getFile(photo)),
  async deleteAccountFiles(userId) {
    deleteIfPresent(getAccountDirectory(userId));
    await Image.clearDiskCache();
  },
};
