import { type ReactNode, useState } from 'react';

import { ProviderList } from './ProviderList';
import { ProviderMap } from './ProviderMap';

export function ProvidersScreen(): ReactNode {
  const [isMapShown, setIsMapShown] = useState(false);
  return isMapShown ? (
    <ProviderMap onShowList={() => setIsMapShown(false)} />
  ) : (
    <ProviderList onShowMap={() => setIsMapShown(true)} />
  );
}
