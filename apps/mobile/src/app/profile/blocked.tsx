import type { ReactNode } from 'react';

import { BlockedMembersScreen } from '@/features/moderation/BlockedMembersScreen';
import { AccessGate } from '@/session/AccessGate';

export default function BlockedMembersRoute(): ReactNode {
  return (
    <AccessGate access="account">
      <BlockedMembersScreen />
    </AccessGate>
  );
}
