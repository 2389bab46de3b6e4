import type { UseQueryOptions } from '@tanstack/react-query';
import { create } from 'zustand';

import { getErrorStatus } from '@/api/errors';
import { uploadPhoto } from '@/api/generated';
import type { PhotoFiles } from '@/services/photos';

import { findLocalUri, openUploadRecord } from './localPhotos';
import { createSerialQueue } from './serialQueue';

const UPLOAD_TIMEOUT_MS = 60_000;
const MAX_RETRY_COUNT = 3;

/** Parallel uploads would share a slow connection and all time out together. */
const enqueueUpload = createSerialQueue();

/** The fraction sent of each local photo, by ID. */
export const useUploadProgress = create<Record<string, number>>(() => ({}));

async function sendFile(id: string, body: FormData, signal: AbortSignal): Promise<string> {
  useUploadProgress.setState({ [id]: 0 });
  const { data } = await uploadPhoto({
    // The generated serializer would turn React Native's file part into a JSON string.
    body: { file: body.get('file') as Blob },
    bodySerializer: () => body,
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => useUploadProgress.setState({ [id]: progress }),
  });
  return data.key;
}

async function uploadOnce(files: PhotoFiles, id: string, signal: AbortSignal): Promise<string> {
  const record = openUploadRecord(id);
  const storedKey = record.read()?.key;
  if (storedKey) return storedKey;
  const uri = await findLocalUri(files, id);
  if (!uri) {
    throw new Error(`local photo ${id} has no file`);
  }
  const key = await enqueueUpload(() => sendFile(id, files.buildUploadBody(uri), signal));
  await record.write({ key });
  return key;
}

/** The server key of a local photo. As a query, one upload serves both its tile and the submit. */
export function buildUploadOptions(files: PhotoFiles, id: string): UseQueryOptions<string> {
  return {
    queryKey: ['photoUpload', id],
    queryFn: ({ signal }) => uploadOnce(files, id, signal),
    retry: (failureCount, error) =>
      failureCount < MAX_RETRY_COUNT && (getErrorStatus(error) ?? 500) >= 500,
    // A reconnection or an invalidation must not start another round of retries.
    staleTime: 'static',
    gcTime: 0,
    meta: { persistence: 'none' },
  };
}
