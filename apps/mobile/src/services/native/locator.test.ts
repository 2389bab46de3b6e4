import * as Location from 'expo-location';

import { deviceLocator } from './locator';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const location = jest.mocked(Location);
const position = { coords: { latitude: -34.9, longitude: -56.1 } };

beforeEach(() => {
  jest.useFakeTimers();
  location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  location.requestForegroundPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
  location.getCurrentPositionAsync.mockResolvedValue(position);
  location.getLastKnownPositionAsync.mockResolvedValue(null);
});

afterEach(() => jest.useRealTimers());

test('asks for the permission when it may prompt', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await deviceLocator.locateDevice({ mayPrompt: true })).toEqual({ lat: -34.9, lng: -56.1 });
});

test('never asks for the permission when it may not prompt', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await deviceLocator.locateDevice({ mayPrompt: false })).toBe('denied');
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('uses the last known position after the timeout', async () => {
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  location.getLastKnownPositionAsync.mockResolvedValue(position);

  const result = deviceLocator.locateDevice({ mayPrompt: true });
  await jest.advanceTimersByTimeAsync(6_000);

  expect(await result).toEqual({ lat: -34.9, lng: -56.1 });
});

test('reports unavailable when location services are off', async () => {
  location.getCurrentPositionAsync.mockRejectedValue(new Error('location services are disabled'));

  expect(await deviceLocator.locateDevice({ mayPrompt: true })).toBe('unavailable');
});
