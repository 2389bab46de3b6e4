import AsyncStorage from '@react-native-async-storage/async-storage';
import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Image } from 'react-native';

import type { Camera, Gallery, LocalPhoto, PhotoFiles, ViewfinderProps } from '@/services/photos';
import { listStorageKeys } from '@/session/accountStorage';

import samplePhotos from './samplePhotos.json';

let sampleCount = 0;

/** Cycles through a few PNG illustrations, as data URIs. */
function takeSampleUri(): string {
  const samples = Object.values(samplePhotos);
  return `data:image/png;base64,${samples[sampleCount++ % samples.length]}`;
}

function Viewfinder({ ref, onReady }: ViewfinderProps): ReactNode {
  const [uri] = useState(takeSampleUri);
  const reportReady = useEffectEvent(onReady);
  useEffect(() => reportReady(), []);
  useImperativeHandle(ref, () => ({ takePhoto: async () => uri }));
  return <Image source={{ uri }} resizeMode="cover" style={{ flex: 1 }} />;
}

/** Storing `denied` under `dev/cameraPermission` simulates a refusal. */
export const standInCamera: Camera = {
  requestPermission: async () => (await AsyncStorage.getItem('dev/cameraPermission')) !== 'denied',
  Viewfinder,
};

/** Picks one photo each time, without a dialog. */
export const standInGallery: Gallery = {
  pickPhotos: async () => [takeSampleUri()],
  takePendingPhotos: async () => [],
};

function buildStorageKey({ userId, id }: LocalPhoto): string {
  return `dev/photos/${userId}/${id}`;
}

export const standInPhotoFiles: PhotoFiles = {
  importPhoto: (photo, sourceUri) => AsyncStorage.setItem(buildStorageKey(photo), sourceUri),
  findUri: (photo) => AsyncStorage.getItem(buildStorageKey(photo)),
  buildUploadBody(uri) {
    const bytes = Uint8Array.from(atob(uri.replace(/^.*,/, '')), (byte) => byte.charCodeAt(0));
    const body = new FormData();
    body.append('file', new Blob([bytes], { type: 'image/png' }));
    return body;
  },
  async listIds(userId) {
    const prefix = buildStorageKey({ userId, id: '' });
    return (await listStorageKeys(prefix)).map((key) => key.slice(prefix.length));
  },
  deletePhoto: (photo) => AsyncStorage.removeItem(buildStorageKey(photo)),
  async deleteAccountFiles(userId) {
    await AsyncStorage.multiRemove(await listStorageKeys(buildStorageKey({ userId, id: '' })));
  },
};
