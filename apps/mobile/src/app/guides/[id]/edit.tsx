import type { ReactNode } from 'react';

import { EditGuideScreen } from '@/features/guide/editor/EditGuideScreen';
import { AccessGate } from '@/session/AccessGate';

export default function EditGuideRoute(): ReactNode {
  return (
    <AccessGate access="moderator">
      <EditGuideScreen />
    </AccessGate>
  );
}
