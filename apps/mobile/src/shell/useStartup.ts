import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { configureApiClient } from '@/api/client';
import { detectDeviceLanguage, i18n } from '@/i18n';
import { type AppServices, useServices } from '@/services';
import { restoreSession } from '@/session/lifecycle';
import { type Preferences, usePreferences } from '@/session/preferences';
import { fontAssets } from '@/theme/fonts';

void SplashScreen.preventAutoHideAsync();

function applyLanguage(preferences: Preferences): void {
  const language =
    preferences.language === 'system' ? detectDeviceLanguage() : preferences.language;
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

async function restoreDeviceState(services: AppServices): Promise<void> {
  configureApiClient(services);
  await Promise.all([usePreferences.persist.rehydrate(), restoreSession(services.tokenStore)]);
}

/** Keeps the splash screen until the fonts and the stored state are loaded. It waits for no request. */
export function useStartup(): boolean {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    const unsubscribe = usePreferences.subscribe(applyLanguage);
    restoreDeviceState(services)
      .catch(services.crashReporter.reportError)
      .finally(() => setIsRestored(true));
    return unsubscribe;
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
