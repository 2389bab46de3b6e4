import type { ReactNode } from 'react';

import { EditProviderScreen } from '@/features/provider/EditProviderScreen';
import { AccessGate } from '@/session/AccessGate';

export default function EditProviderRoute(): ReactNode {
  return (
    <AccessGate access="member">
      <EditProviderScreen />
    </AccessGate>
  );
}
