import type { ReactNode } from 'react';

import { EditProfileScreen } from '@/features/profile/EditProfileScreen';
import { AccessGate } from '@/session/AccessGate';

export default function EditProfileRoute(): ReactNode {
  return (
    <AccessGate access="account">
      <EditProfileScreen />
    </AccessGate>
  );
}
