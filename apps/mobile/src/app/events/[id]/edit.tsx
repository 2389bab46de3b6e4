import type { ReactNode } from 'react';

import { EditEventScreen } from '@/features/event/EditEventScreen';
import { AccessGate } from '@/session/AccessGate';

export default function EditEventRoute(): ReactNode {
  return (
    <AccessGate access="member">
      <EditEventScreen />
    </AccessGate>
  );
}
