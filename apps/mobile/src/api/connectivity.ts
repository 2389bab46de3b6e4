import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { showToast } from '@/components/Toast';
import { i18n } from '@/i18n';

const PROBE_INTERVAL_MS = 5_000;
const PROBE_TIMEOUT_MS = 15_000;

// NetInfo's own reachability probe calls a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function useIsOffline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
}

/** Returns whether the app is online, and shows the offline toast if it is not. */
export function checkOnline(): boolean {
  if (!onlineManager.isOnline()) {
    showToast(i18n.t('offline.toast'), 'cloud-off-outline');
  }
  return onlineManager.isOnline();
}

/**
 * The app goes offline when the phone loses its connection or a request cannot reach the server,
 * and comes back when any request or the periodic probe succeeds.
 */
export function useConnectivityMonitor(apiUrl: string): void {
  useEffect(() => {
    function probeServer(): void {
      if (!onlineManager.isOnline() && focusManager.isFocused()) {
        axios.get(`${apiUrl}/readyz`, { timeout: PROBE_TIMEOUT_MS }).then(
          () => onlineManager.setOnline(true),
          () => undefined,
        );
      }
    }
    const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);
    const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) {
        onlineManager.setOnline(false);
      } else {
        probeServer();
      }
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      probeServer();
    });
    return () => {
      clearInterval(probeTimer);
      unsubscribeNetInfo();
      appStateSubscription.remove();
    };
  }, [apiUrl]);
}
