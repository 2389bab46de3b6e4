import { GoogleSignin, type SignInResponse } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { createGoogleSignIn } from './googleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

function requestIdToken(response: object) {
  jest.mocked(GoogleSignin.signIn).mockResolvedValue(response as SignInResponse);
  return createGoogleSignIn({ webClientId: 'web', iosClientId: 'ios' })?.requestIdToken();
}

beforeEach(() => jest.clearAllMocks());

test('the service is off without a web client ID', () => {
  expect(createGoogleSignIn({ webClientId: undefined, iosClientId: 'ios' })).toBeNull();
  expect(GoogleSignin.configure).not.toHaveBeenCalled();
});

test('only iOS needs the iOS client ID', () => {
  const service = createGoogleSignIn({ webClientId: 'web', iosClientId: undefined });
  expect(service === null).toBe(Platform.OS === 'ios');
});

test('a sign-in returns the ID token and keeps no Google session', async () => {
  expect(await requestIdToken({ type: 'success', data: { idToken: 'token' } })).toBe('token');
  expect(GoogleSignin.signOut).toHaveBeenCalled();
});

test('a cancelled sign-in returns null', async () => {
  expect(await requestIdToken({ type: 'cancelled', data: null })).toBeNull();
});

test('a sign-in with no ID token names the setting to check', async () => {
  await expect(requestIdToken({ type: 'success', data: { idToken: null } })).rejects.toThrow(
    'webClientId',
  );
});
