import type { ReactNode } from 'react';

import { ProfileSetupScreen } from '@/features/auth/ProfileSetupScreen';
import { AccessGate } from '@/session/AccessGate';

export default function ProfileSetupRoute(): ReactNode {
  return (
    <AccessGate access="account">
      <ProfileSetupScreen />
    </AccessGate>
  );
}
