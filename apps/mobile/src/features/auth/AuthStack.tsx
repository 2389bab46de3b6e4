import { Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { takePendingAction } from '@/session/requireAccount';
import { renderScreenBoundary } from '@/shell/ScreenErrorBoundary';

function discardPendingAction(): void {
  takePendingAction();
}

/** The sign-in screens have their own stack, so that they close together. */
export function AuthStack(): ReactNode {
  useEffect(() => discardPendingAction, []);
  return <Stack screenLayout={renderScreenBoundary} screenOptions={{ headerShown: false }} />;
}
