import type { AppServices } from '@/services';

import { standInFileSharing } from './fileSharing';
import { standInTokenStore } from './tokenStore';

/** The services of the browser preview and of the acceptance tests. */
export function createStandInServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    tokenStore: standInTokenStore,
    fileSharing: standInFileSharing,
    crashReporter: { reportError: (error) => console.error(error) },
  };
}
