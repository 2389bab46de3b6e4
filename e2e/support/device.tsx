import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import type { Session } from '@/api/generated';
import { queryClient, stopCachePersistence } from '@/api/queryClient';
import { type AppServices, ServicesContext } from '@/services';

import { createStandInServices } from '../../dev/services';
import { standInFileSharing } from '../../dev/services/fileSharing';
import { closeHttpConnections, type NetworkProxy, startNetworkProxy } from './network';
import { resetStores } from './stores';

export const APP_DIRECTORY = './apps/mobile/src/app';

/** The connection between the app and the running test's server. */
export let network: NetworkProxy;

/** Gives the test a phone with empty storage, connected to the server at `serverUrl`. */
export async function setUpDevice(serverUrl: string) {
  await AsyncStorage.clear();
  standInFileSharing.deleteSharedFiles();
  network = await startNetworkProxy(serverUrl);
}

export async function tearDownDevice() {
  await terminateApp();
  network.stop();
}

/** Discards what the app holds in memory and keeps what it has stored. */
async function terminateApp() {
  cleanup();
  stopCachePersistence();
  await queryClient.cancelQueries();
  // A request that failed after this point would put the next launch offline.
  await closeHttpConnections();
  queryClient.clear();
  resetStores();
  onlineManager.setOnline(true);
}

export interface LaunchOptions {
  /** With null, the router asks the system for the link that launched the app. */
  path?: string | null;
  /** Starts signed in, as if from an earlier launch. */
  account?: Session;
  services?: Partial<AppServices>;
  /** Replaces route modules, by their path in `APP_DIRECTORY` without the extension. */
  routeOverrides?: Record<string, () => ReactElement | null>;
}

/** Starts the app with its real routes. A second call in one test is a cold restart. */
export async function launchApp({
  path = '/',
  account,
  services: overrides,
  routeOverrides = {},
}: LaunchOptions = {}) {
  await terminateApp();
  const services = { ...createStandInServices(network.url), ...overrides };
  if (account) {
    await services.tokenStore.saveToken(account.token);
    await AsyncStorage.setItem('user', JSON.stringify(account.user));
  }
  const context = getMockContext({ appDir: APP_DIRECTORY, overrides: routeOverrides });
  render(
    <ServicesContext value={services}>
      <ExpoRoot context={context} location={path ?? undefined} />
    </ServicesContext>,
  );
  await screen.findAllByRole('button');
}

export function setAirplaneMode(isOn: boolean) {
  network.setConnected(!isOn);
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  act(() => listener?.({ isConnected: !isOn }));
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

/** Waits for the control with this accessible name and presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
