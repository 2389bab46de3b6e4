import { Platform } from 'react-native';

import { nativeCalendar } from './calendar';

const mockCreateEvent = jest.fn();
const mockRequestPermissions = jest.fn();
jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: (event: unknown) => mockCreateEvent(event),
  requestCalendarPermissionsAsync: () => mockRequestPermissions(),
}));

const entry = {
  title: 'Mate',
  startDate: new Date('2027-03-11T01:00:00Z'),
  endDate: new Date('2027-03-11T03:00:00Z'),
  location: 'Playa Pocitos',
  notes: 'Bring a cup',
};

function setPlatform(os: 'ios' | 'android', version: string) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  mockCreateEvent.mockReset().mockResolvedValue({ action: 'saved' });
  mockRequestPermissions.mockReset().mockResolvedValue({ granted: false });
  setPlatform('ios', '17.0');
});
afterEach(() => jest.restoreAllMocks());

test('the form opens with the entry in Uruguay’s time zone', async () => {
  await nativeCalendar.addEntry(entry);

  expect(mockCreateEvent).toHaveBeenCalledWith({ ...entry, timeZone: 'America/Montevideo' });
});

test.each([
  ['ios', '17.0'],
  ['android', '34'],
] as const)('%s %s asks for no permission', async (os, version) => {
  setPlatform(os, version);

  await nativeCalendar.addEntry(entry);

  expect(mockRequestPermissions).not.toHaveBeenCalled();
});

test('a denied permission on iOS 16 makes the calendar unavailable', async () => {
  setPlatform('ios', '16.7');

  expect(await nativeCalendar.addEntry(entry)).toBe('unavailable');
});

test('a missing calendar app makes the calendar unavailable', async () => {
  mockCreateEvent.mockRejectedValue(new Error('No Activity found to handle Intent'));

  expect(await nativeCalendar.addEntry(entry)).toBe('unavailable');
});

test.each([
  ['saved', 'saved'],
  ['canceled', 'closed'],
  ['done', 'closed'],
])('the form’s result %s is reported as %s', async (action, expected) => {
  mockCreateEvent.mockResolvedValue({ action });

  expect(await nativeCalendar.addEntry(entry)).toBe(expected);
});
