import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { type AppServices, ServicesContext } from '@/services';

const routes = require.context('./app');

export function AppRoot({ services }: { services: AppServices }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
