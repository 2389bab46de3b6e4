import type { ComponentType, Ref } from 'react';

export interface ViewfinderHandle {
  /** Returns the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  onReady(): void;
  onError(): void;
}

export interface Camera {
  requestPermission(): Promise<boolean>;
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface Gallery {
  /** Returns the URIs of temporary files, or none if the user cancels. */
  pickPhotos(maxCount: number): Promise<string[] | 'denied'>;
  /** Returns the result of a pick during which Android destroyed the app's activity. */
  takePendingPhotos(): Promise<string[]>;
}

/** A photo that is on the device and in no post yet. */
export interface LocalPhoto {
  userId: string;
  id: string;
}

/** The photos of unsent forms. They survive a restart. */
export interface PhotoFiles {
  /** Stores `sourceUri` as a JPEG of at most 1600 px in width and 5 MB. */
  importPhoto(photo: LocalPhoto, sourceUri: string): Promise<void>;
  findUri(photo: LocalPhoto): Promise<string | null>;
  /** Builds the multipart body of an upload from the result of `findUri`. */
  buildUploadBody(uri: string): FormData;
  listIds(userId: string): Promise<string[]>;
  deletePhoto(photo: LocalPhoto): Promise<void>;
  /** Removes the account's local photos and the cache of downloaded ones. */
  deleteAccountFiles(userId: string): Promise<void>;
}
