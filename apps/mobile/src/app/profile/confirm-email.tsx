import type { ReactNode } from 'react';

import { ConfirmEmailScreen } from '@/features/profile/ConfirmEmailScreen';
import { AccessGate } from '@/session/AccessGate';

export default function ConfirmEmailRoute(): ReactNode {
  return (
    <AccessGate access="account">
      <ConfirmEmailScreen />
    </AccessGate>
  );
}
