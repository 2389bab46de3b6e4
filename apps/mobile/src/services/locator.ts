import type { Coordinates } from './map';

export type LocationFailure = 'denied' | 'unavailable';

export interface Locator {
  /** Without `mayPrompt`, a permission that was never asked for counts as denied. */
  locateDevice(options: { mayPrompt: boolean }): Promise<Coordinates | LocationFailure>;
}
