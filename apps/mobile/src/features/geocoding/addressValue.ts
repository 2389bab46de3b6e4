import type { FieldError, GeocodeResult } from '@/api/generated';
import type { Coordinates } from '@/services/map';

/** The form value of an `AddressField`. */
export interface AddressValue {
  text: string;
  pin: AddressPin | null;
}

/** Editing the text discards a pin unless the user has placed it. */
export type AddressPin = Coordinates &
  (
    | { source: 'user' | 'record' }
    | ({ source: 'geocoder' } & Pick<GeocodeResult, 'precision' | 'neighborhood'>)
  );

interface AddressRecord {
  address?: string | null;
  lat?: number | null;
  lng?: number | null;
}

export function buildAddressValue(record?: AddressRecord | null): AddressValue {
  const { address, lat, lng } = record ?? {};
  const hasPin = typeof lat === 'number' && typeof lng === 'number';
  return { text: address ?? '', pin: hasPin ? { lat, lng, source: 'record' } : null };
}

export function buildAddressInput({
  text,
  pin,
}: AddressValue): { address: string } & Partial<Coordinates> {
  return { address: text, lat: pin?.lat, lng: pin?.lng };
}

/** For `useApiForm`'s `findErrors`, where the field is named `address`. */
export function findAddressErrors({ text, pin }: AddressValue): FieldError[] {
  return text.trim() && !pin ? [{ field: 'address', code: 'address_pin_required' }] : [];
}

export function buildGeocodedPin({ lat, lng, precision, neighborhood }: GeocodeResult): AddressPin {
  return { lat, lng, precision, neighborhood, source: 'geocoder' };
}

/** A suggestion completes the text, unless that would drop a number, such as the apartment's. */
export function completeAddressText(text: string, label: string): string {
  const labelNumbers: string[] = label.match(/\d+/g) ?? [];
  const typedNumbers = text.match(/\d+/g) ?? [];
  return typedNumbers.every((number) => labelNumbers.includes(number)) ? label : text;
}
