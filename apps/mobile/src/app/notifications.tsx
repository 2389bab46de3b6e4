import type { ReactNode } from 'react';

import { InboxScreen } from '@/features/notification/InboxScreen';
import { AccessGate } from '@/session/AccessGate';

export default function InboxRoute(): ReactNode {
  return (
    <AccessGate access="account">
      <InboxScreen />
    </AccessGate>
  );
}
