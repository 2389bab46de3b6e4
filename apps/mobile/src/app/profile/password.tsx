import type { ReactNode } from 'react';

import { ChangePasswordScreen } from '@/features/profile/ChangePasswordScreen';
import { AccessGate } from '@/session/AccessGate';

export default function ChangePasswordRoute(): ReactNode {
  return (
    <AccessGate access="account">
      <ChangePasswordScreen />
    </AccessGate>
  );
}
