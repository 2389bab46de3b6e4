import type { City, Event, FieldError } from '@/api/generated';
import {
  type AddressValue,
  buildAddressInput,
  buildAddressValue,
} from '@/features/geocoding/addressValue';

import { buildDefaultSchedule, findPastScheduleErrors, type Schedule } from './schedule';

export interface EventFormValues extends Schedule {
  title: string;
  description: string;
  venue: string;
  address: AddressValue;
  city: City;
  imageKey: string | null;
}

export function buildEventValues(event: Event | undefined, selectedCity: City): EventFormValues {
  const { startAt, endAt } = event ?? buildDefaultSchedule(Date.now());
  return {
    title: event?.title ?? '',
    description: event?.description ?? '',
    startAt,
    endAt,
    venue: event?.venue ?? '',
    address: buildAddressValue(event),
    city: event?.city ?? selectedCity,
    imageKey: event?.imageKey ?? null,
  };
}

export function buildEventInput({ address, ...values }: EventFormValues): unknown {
  return { ...values, ...buildAddressInput(address) };
}

/** A beach or a park has no address, so a pin alone is enough. */
export function findEventErrors(values: EventFormValues): FieldError[] {
  return [
    ...findPastScheduleErrors(values, Date.now()),
    ...(values.address.pin ? [] : [{ field: 'address', code: 'event_location_required' }]),
  ];
}
