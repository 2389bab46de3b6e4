import type { AppServices } from '@/services';

import { standInTokenStore } from './tokenStore';

/** The services of the browser preview and of the acceptance tests. */
export function createStandInServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    tokenStore: standInTokenStore,
    crashReporter: { reportError: (error) => console.error(error) },
  };
}
