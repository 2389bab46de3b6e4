/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use import */
import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@mdi/font/fonts/materialdesignicons-webfont.ttf', () => 1);
jest.mock('zustand', () => require('./stores').resettableZustand);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

globalThis.WebSocket = require('ws');

// With an empty cache, a first render also waits for Babel to transform the modules that it loads.
// The timeout must also exceed the app's 15 s request timeout and its 7 s of upload backoff.
configure({ asyncUtilTimeout: 60_000 });

// Responses from the real server arrive between the awaited steps of a test, outside any act() scope.
const logError = console.error;
console.error = (...values) => {
  if (!String(values[0]).includes('not wrapped in act(')) logError(...values);
};
