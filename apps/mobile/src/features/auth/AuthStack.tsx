import { Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { takePendingAction } from '@/session/requireAccount';

function discardPendingAction(): void {
  takePendingAction();
}

/** The sign-in screens have their own stack, so that they close together. */
export function AuthStack(): ReactNode {
  useEffect(() => discardPendingAction, []);
  return <Stack screenOptions={{ headerShown: false }} />;
}
