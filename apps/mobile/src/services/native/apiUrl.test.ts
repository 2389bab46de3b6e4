import Constants from 'expo-constants';

import { resolveApiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: null }));

function setHostUri(hostUri: string | undefined) {
  jest.replaceProperty(Constants, 'expoConfig', { name: 'Rambla', slug: 'rambla', hostUri });
}

test('a configured URL is used without its trailing slash', () => {
  setHostUri('192.168.1.20:8081');
  expect(resolveApiUrl('https://rambla.example/')).toBe('https://rambla.example');
});

test('a development build uses the host that serves its bundle', () => {
  setHostUri('192.168.1.20:8081');
  expect(resolveApiUrl(undefined)).toBe('http://192.168.1.20:8080');
});

test('a build with neither names the missing setting', () => {
  setHostUri(undefined);
  expect(() => resolveApiUrl(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});
