import { randomUUID } from 'expo-crypto';

import { type Draft, isMentionedInDrafts, openDraft } from '@/forms/drafts';
import type { LocalPhoto, PhotoFiles } from '@/services/photos';
import { getSession } from '@/session/store';

import { createSerialQueue } from './serialQueue';

/** A form lists each photo by its server key or by a local ID. Both satisfy the PhotoKey schema. */
const LOCAL_ID_PREFIX = 'local-';

/** A decoded camera photo takes about 50 MB, so only one is converted at a time. */
const enqueueImport = createSerialQueue();
const runningImports = new Map<string, Promise<unknown>>();

export function isLocalPhotoId(id: string): boolean {
  return id.startsWith(LOCAL_ID_PREFIX);
}

function buildLocalPhoto(id: string): LocalPhoto {
  const userId = getSession()?.user.id;
  if (!userId) {
    throw new Error(`local photo ${id} was used without a session`);
  }
  return { userId, id };
}

/** Holds the key of a local photo's finished upload, so that a restart does not repeat it. */
export function openUploadRecord(id: string): Draft<{ key: string }> {
  return openDraft(`photo/${id}`);
}

/** Returns the new photo's ID at once, so that the form includes it while it is being converted. */
export function startImport(files: PhotoFiles, sourceUri: string): string {
  const photo = buildLocalPhoto(LOCAL_ID_PREFIX + randomUUID());
  const completion = enqueueImport(() => files.importPhoto(photo, sourceUri))
    // A failed import leaves no file, which `findLocalUri` reports.
    .catch(() => undefined)
    .finally(() => runningImports.delete(photo.id));
  runningImports.set(photo.id, completion);
  return photo.id;
}

/** Waits for the photo's import. The result is null if that failed or was interrupted. */
export async function findLocalUri(files: PhotoFiles, id: string): Promise<string | null> {
  await runningImports.get(id);
  return files.findUri(buildLocalPhoto(id));
}

/** Deletes the current account's local photos that none of its drafts lists. */
export async function deleteUnusedPhotos(files: PhotoFiles): Promise<void> {
  const userId = getSession()?.user.id;
  if (!userId) return;
  const ids = await files.listIds(userId);
  // After a sign-out, the loaded drafts are another account's.
  if (userId !== getSession()?.user.id) return;
  await Promise.all(
    ids
      .filter((id) => !isMentionedInDrafts(id))
      .flatMap((id) => [openUploadRecord(id).remove(), files.deletePhoto({ userId, id })]),
  );
}
