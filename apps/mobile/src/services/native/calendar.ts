import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { URUGUAY_TIME_ZONE } from '@/format/uruguayTime';

import type { DeviceCalendar } from '../calendar';

/** From this version on, and on Android, the system's form needs no permission. */
const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

async function requestAccess(): Promise<boolean> {
  const needsPermission =
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
  return !needsPermission || (await requestCalendarPermissionsAsync()).granted;
}

export const nativeCalendar: DeviceCalendar = {
  async addEntry(entry) {
    try {
      if (!(await requestAccess())) {
        return 'unavailable';
      }
      const result = await createEventInCalendarAsync({ ...entry, timeZone: URUGUAY_TIME_ZONE });
      return result.action === 'saved' ? 'saved' : 'closed';
    } catch {
      // Android rejects when no installed app handles the calendar intent.
      return 'unavailable';
    }
  },
};
