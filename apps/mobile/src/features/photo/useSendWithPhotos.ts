import { getProblem } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import { useServices } from '@/services';
import type { PhotoFiles } from '@/services/photos';

import { isLocalPhotoId, openUploadRecord } from './localPhotos';
import { buildUploadOptions } from './uploads';

interface PhotoInput {
  photoKeys?: string[];
  imageKey?: string | null;
}

type SendWithPhotos = <Input extends PhotoInput, Result>(
  input: Input,
  sendRequest: (body: Input) => Promise<Result>,
) => Promise<Result>;

async function resolveKey(files: PhotoFiles, id: string): Promise<string> {
  return isLocalPhotoId(id)
    ? queryClient.fetchQuery({ ...buildUploadOptions(files, id), staleTime: 0 })
    : id;
}

async function resolveKeys<Input extends PhotoInput>(
  files: PhotoFiles,
  input: Input,
): Promise<Input> {
  const { photoKeys, imageKey } = input;
  return {
    ...input,
    ...(photoKeys && {
      photoKeys: await Promise.all(photoKeys.map((id) => resolveKey(files, id))),
    }),
    ...(imageKey && { imageKey: await resolveKey(files, imageKey) }),
  };
}

async function sendWithPhotos<Input extends PhotoInput, Result>(
  files: PhotoFiles,
  input: Input,
  sendRequest: (body: Input) => Promise<Result>,
): Promise<Result> {
  const localIds = [...(input.photoKeys ?? []), input.imageKey ?? ''].filter(isLocalPhotoId);
  try {
    return await sendRequest(await resolveKeys(files, input));
  } catch (error) {
    const isMissing = getProblem(error)?.fieldErrors?.some(({ code }) => code === 'photo_missing');
    if (!isMissing || localIds.length === 0) throw error;
    await Promise.all(localIds.map((id) => openUploadRecord(id).remove()));
    return sendRequest(await resolveKeys(files, input));
  }
}

/**
 * Wraps the request of a form with a photo field. It waits for the uploads, replaces local IDs with
 * their keys, and uploads again if the server has removed an old draft's photos.
 */
export function useSendWithPhotos(): SendWithPhotos {
  const { photoFiles } = useServices();
  return (input, sendRequest) => sendWithPhotos(photoFiles, input, sendRequest);
}
