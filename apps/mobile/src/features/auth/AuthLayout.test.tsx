import { TamaguiProvider } from '@tamagui/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { queryClient } from '@/api/queryClient';
import { type AppServices, ServicesContext } from '@/services';
import { tamaguiConfig } from '@/theme/tamagui';

import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

function Providers({ children }: { children: ReactNode }) {
  return (
    <ServicesContext value={{ googleSignIn: null } as AppServices}>
      <TamaguiProvider config={tamaguiConfig} defaultTheme="light">
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </TamaguiProvider>
    </ServicesContext>
  );
}

beforeEach(() => jest.mocked(ScrollView.prototype.scrollTo).mockClear());

test.each([
  ['Sign in', SignInScreen],
  ['Create account', SignUpScreen],
])('"%s" on an empty form scrolls to the first error', async (submitLabel, AuthScreen) => {
  renderRouter({ index: AuthScreen }, { wrapper: Providers });
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_, onSuccess) => onSuccess(0, 316, 0, 0));

  fireEvent.press(await screen.findByRole('button', { name: submitLabel }));

  await waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 300, animated: true }),
  );
});
