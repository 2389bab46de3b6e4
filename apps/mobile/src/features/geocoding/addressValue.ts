import type { City, FieldError, GeocodePrecision, GeocodeResult } from '@/api/generated';
import type { Coordinates } from '@/services/map';

/** About 300 m. */
const MAX_ADJUSTMENT_DEGREES = 0.003;

/** The form value of an `AddressField`. */
export interface AddressValue {
  text: string;
  pin: AddressPin | null;
  /** The city of the last match, and the city that its search preferred. */
  lastMatch?: { city: City; preferredCity: City };
}

/** A `record` pin comes from the post being edited, and may have been placed by hand. */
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

export function isExactPrecision(precision: GeocodePrecision): boolean {
  return precision === 'address' || precision === 'intersection';
}

/** Whether `match` sets the pin without a tap. Only a distant, exact match replaces a `record` pin. */
export function shouldReplacePin(pin: AddressPin | null, match: GeocodeResult): boolean {
  if (match.partial) return false;
  if (pin?.source !== 'record') return pin === null;
  const distance = Math.hypot(pin.lat - match.lat, pin.lng - match.lng);
  return isExactPrecision(match.precision) && distance > MAX_ADJUSTMENT_DEGREES;
}

/** A suggestion completes the text, unless that would drop a number, such as the apartment's. */
export function completeAddressText(text: string, label: string): string {
  const labelNumbers: string[] = label.match(/\d+/g) ?? [];
  const typedNumbers = text.match(/\d+/g) ?? [];
  return typedNumbers.every((number) => labelNumbers.includes(number)) ? label : text;
}
