import type { ReactNode } from 'react';

import { EditNewsScreen } from '@/features/news/EditNewsScreen';
import { AccessGate } from '@/session/AccessGate';

export default function EditNewsItemRoute(): ReactNode {
  return (
    <AccessGate access="moderator">
      <EditNewsScreen />
    </AccessGate>
  );
}
