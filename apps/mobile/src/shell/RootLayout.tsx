import { TamaguiProvider } from '@tamagui/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useConnectivityMonitor } from '@/api/connectivity';
import { queryClient } from '@/api/queryClient';
import { SheetHost } from '@/components/ActionSheet';
import { ToastHost } from '@/components/Toast';
import { useChecklistSync } from '@/features/checklist/sync';
import { useGuidePrefetch } from '@/features/guide/queries';
import { useServices } from '@/services';
import { useLanguageSync } from '@/session/useLanguageSync';
import { useUserRefresh } from '@/session/useUserRefresh';
import { tamaguiConfig } from '@/theme/tamagui';
import { useAppearanceSync } from '@/theme/useAppearanceSync';
import { useColors, useThemeName } from '@/theme/useColors';

import { renderScreenBoundary, RootErrorBoundary } from './ScreenErrorBoundary';
import { useStartup } from './useStartup';

function RootStack(): ReactNode {
  const colors = useColors();
  useConnectivityMonitor(useServices().apiUrl);
  useUserRefresh();
  useLanguageSync();
  useAppearanceSync();
  useGuidePrefetch();
  useChecklistSync();
  return (
    <Stack
      screenLayout={renderScreenBoundary}
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: colors.pageBackground },
      }}
    />
  );
}

export function RootLayout(): ReactNode {
  const themeName = useThemeName();
  if (!useStartup()) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
          <QueryClientProvider client={queryClient}>
            <RootErrorBoundary>
              <SheetHost>
                <RootStack />
              </SheetHost>
            </RootErrorBoundary>
            <ToastHost />
          </QueryClientProvider>
        </TamaguiProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
