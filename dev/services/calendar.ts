import type { DeviceCalendar } from '@/services/calendar';

/** A phone whose calendar is denied, so the app shares an .ics file instead. */
export const standInCalendar: DeviceCalendar = {
  addEntry: () => Promise.resolve('unavailable'),
};
