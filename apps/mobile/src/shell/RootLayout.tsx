import { TamaguiProvider } from '@tamagui/core';
import { PortalProvider } from '@tamagui/portal';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useConnectivityMonitor } from '@/api/connectivity';
import { queryClient } from '@/api/queryClient';
import { ActionSheetHost } from '@/components/ActionSheet';
import { useIsSheetOpen } from '@/components/Sheet';
import { Column } from '@/components/Stack';
import { ToastHost } from '@/components/Toast';
import { useChecklistSync } from '@/features/checklist/sync';
import { useGuidePrefetch } from '@/features/guide/queries';
import { useServices } from '@/services';
import { useLanguageSync } from '@/session/useLanguageSync';
import { useUserRefresh } from '@/session/useUserRefresh';
import { tamaguiConfig } from '@/theme/tamagui';
import { useColors, useThemeName } from '@/theme/useColors';

import { renderScreenBoundary } from './ScreenErrorBoundary';
import { useStartup } from './useStartup';

function RootStack(): ReactNode {
  const colors = useColors();
  const isSheetOpen = useIsSheetOpen();
  useConnectivityMonitor(useServices().apiUrl);
  useUserRefresh();
  useLanguageSync();
  useGuidePrefetch();
  useChecklistSync();
  return (
    <Column flex={1} aria-hidden={isSheetOpen}>
      <Stack
        screenLayout={renderScreenBoundary}
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: colors.pageBackground },
        }}
      />
    </Column>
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
            <PortalProvider shouldAddRootHost>
              <RootStack />
              <ActionSheetHost />
            </PortalProvider>
            <ToastHost />
          </QueryClientProvider>
        </TamaguiProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
