import type { ReactNode } from 'react';

import { DeleteAccountScreen } from '@/features/profile/DeleteAccountScreen';
import { AccessGate } from '@/session/AccessGate';

export default function DeleteAccountRoute(): ReactNode {
  return (
    <AccessGate access="account">
      <DeleteAccountScreen />
    </AccessGate>
  );
}
