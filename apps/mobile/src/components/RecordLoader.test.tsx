import { TamaguiProvider } from '@tamagui/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { renderRouter, screen } from 'expo-router/testing-library';

import { tamaguiConfig } from '@/theme/tamagui';

import { RecordLoader } from './RecordLoader';

test.each([
  [404, 'This isn’t here anymore'],
  [400, 'We couldn’t load this'],
])('status %d shows "%s"', async (status, expectedTitle) => {
  const error = { isAxiosError: true, response: { status, headers: {} } };

  renderRouter({
    index: () => (
      <TamaguiProvider config={tamaguiConfig} defaultTheme="light">
        <RecordLoader title="Question" query={{ error } as unknown as UseQueryResult}>
          {() => null}
        </RecordLoader>
      </TamaguiProvider>
    ),
  });

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});
