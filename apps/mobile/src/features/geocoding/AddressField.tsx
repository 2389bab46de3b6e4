import type { TFunction } from 'i18next';
import { type ReactNode, use, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, useWindowDimensions } from 'react-native';

import type { City, GeocodeResult } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Input } from '@/components/Input';
import { Column } from '@/components/Stack';
import { PinPicker } from '@/features/map/PinPicker';
import { FieldFrame, type FieldProps, getFieldError } from '@/forms/FieldFrame';
import { KeyboardClearanceContext } from '@/forms/keyboardClearance';
import { formatCounter } from '@/forms/TextField';
import type { Coordinates } from '@/services/map';
import { useColors } from '@/theme/useColors';

import { AddressSuggestions } from './AddressSuggestions';
import {
  type AddressPin,
  type AddressValue,
  buildGeocodedPin,
  completeAddressText,
  isExactPrecision,
  shouldReplacePin,
} from './addressValue';
import { type GeocodeState, useGeocodeResults } from './useGeocodeResults';

/** Three suggestions. */
const SUGGESTIONS_HEIGHT = 140;
/** What the keyboard, the bars and the input take, so that a short screen keeps the input in view. */
const RESERVED_HEIGHT = 600;

interface AddressFieldProps extends FieldProps<AddressValue> {
  /** Preferred for a street name that several towns have. It also centers the empty map. */
  city: City;
  maxLength?: number;
  /** Called when a typed or selected address sets the pin. */
  onMatch?(match: GeocodeResult): void;
}

function describePin(
  pin: AddressPin | null,
  { status, results }: GeocodeState,
  t: TFunction<'geocoding'>,
): string {
  if (pin?.source === 'geocoder') {
    return t(`precision.${pin.precision}`, { neighborhood: pin.neighborhood });
  }
  if (pin) {
    return results.length > 0 ? t('pin.kept') : t(`pin.${pin.source}`);
  }
  if (status === 'success') {
    return results.length > 0 ? t('status.ambiguous') : t('status.unknown');
  }
  return t(`status.${status}`);
}

function StatusIcon({ pin, isLoading }: { pin: AddressPin | null; isLoading: boolean }): ReactNode {
  const colors = useColors();
  const isApproximate = pin?.source === 'geocoder' && !isExactPrecision(pin.precision);
  return (
    <Column width={40} alignItems="center">
      {isApproximate && <Icon name="map-marker-question" color="guideText" />}
      {pin && !isApproximate && <Icon name="check-circle" color="successText" />}
      {!pin && isLoading && <ActivityIndicator color={colors.textMuted} aria-hidden />}
    </Column>
  );
}

/** An address input with suggestions, above a map whose pin follows the address. */
export function AddressField({
  city,
  maxLength,
  onMatch,
  ...frameProps
}: AddressFieldProps): ReactNode {
  const { field, label } = frameProps;
  const { text, pin, lastMatch } = field.state.value;
  const { t } = useTranslation('geocoding');
  const setKeyboardClearance = use(KeyboardClearanceContext);
  const availableHeight = Math.max(useWindowDimensions().height - RESERVED_HEIGHT, 0);
  const [isSuggesting, setIsSuggesting] = useState(false);
  // The map keeps the previous pin during a search, so that it does not zoom out at each keystroke.
  const [previousPin, setPreviousPin] = useState(pin);
  // A form copies a match's city into `city`. A match for half-typed text must not bias the next search.
  const preferredCity = lastMatch?.city === city ? lastMatch.preferredCity : city;

  const geocoding = useGeocodeResults(text, { city: preferredCity, enabled: isSuggesting || !pin });
  const { results, status } = geocoding;
  const bestMatch = status === 'success' ? results.at(0) : undefined;
  const visiblePin = pin ?? (status === 'loading' ? previousPin : null);
  const manualPin = pin?.source === 'geocoder' ? null : pin;
  // The only result needs no tap once it has set the pin.
  const isResolved = results.length === 1 && !results[0]?.partial && !manualPin;

  function applyMatch(match: GeocodeResult, newText: string): void {
    field.handleChange({
      text: newText,
      pin: buildGeocodedPin(match),
      lastMatch: { city: match.city, preferredCity },
    });
    onMatch?.(match);
  }

  const applyBestMatch = useEffectEvent((match: GeocodeResult) => applyMatch(match, text));
  useEffect(() => {
    if (bestMatch && shouldReplacePin(pin, bestMatch)) applyBestMatch(bestMatch);
  }, [bestMatch, pin]);

  function changeText(newText: string): void {
    setIsSuggesting(true);
    setPreviousPin(visiblePin);
    field.handleChange({ text: newText, pin: manualPin, lastMatch });
  }

  function selectSuggestion(match: GeocodeResult): void {
    setIsSuggesting(false);
    Keyboard.dismiss();
    applyMatch(match, completeAddressText(text, match.label));
  }

  function movePin({ lat, lng }: Coordinates): void {
    setIsSuggesting(false);
    field.handleChange({ text, pin: { lat, lng, source: 'user' } });
  }

  return (
    <Column gap={10}>
      <FieldFrame {...frameProps} note={formatCounter(text, maxLength)}>
        <Input
          label={label}
          value={text}
          placeholder={t(`placeholder.${city}`)}
          autoCapitalize="words"
          autoComplete="street-address"
          autoCorrect={false}
          enterKeyHint="done"
          isInvalid={Boolean(getFieldError(field))}
          onChangeText={changeText}
          onFocus={() => setKeyboardClearance(Math.min(SUGGESTIONS_HEIGHT, availableHeight))}
          onBlur={() => setKeyboardClearance(0)}
          onEndEditing={() => setIsSuggesting(false)}
          trailing={<StatusIcon pin={pin} isLoading={status === 'loading'} />}
        />
      </FieldFrame>
      {results.length > 0 && !isResolved && (
        <AddressSuggestions results={results} onSelect={selectSuggestion} />
      )}
      <PinPicker
        value={visiblePin}
        onChange={movePin}
        city={city}
        caption={describePin(pin, geocoding, t)}
      />
    </Column>
  );
}
