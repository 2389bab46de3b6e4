import { createContext, use } from 'react';
import type { Appearance } from 'react-native';

import type { DeviceCalendar } from './calendar';
import type { DateTimePicker } from './dateTimePicker';
import type { GoogleSignIn } from './googleSignIn';
import type { Locator } from './locator';
import type { MapView } from './map';
import type { Camera, Gallery, PhotoFiles } from './photos';

export interface TokenStore {
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export interface FileSharing {
  /** Opens the system's share sheet with the file. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Removes the copies that sharing left on the device. */
  deleteSharedFiles(): void;
}

/** What cannot run without a device or an account. Each entry point passes in its own. */
export interface AppServices {
  /** The server's origin, without `/v1`. */
  apiUrl: string;
  tokenStore: TokenStore;
  crashReporter: CrashReporter;
  appearance: Pick<typeof Appearance, 'setColorScheme'>;
  locator: Locator;
  /** Null in a build with no Google Maps key. */
  MapView: MapView | null;
  fileSharing: FileSharing;
  /** Null in a build with no Google client ID. */
  googleSignIn: GoogleSignIn | null;
  calendar: DeviceCalendar;
  dateTimePicker: DateTimePicker;
  camera: Camera;
  gallery: Gallery;
  photoFiles: PhotoFiles;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
