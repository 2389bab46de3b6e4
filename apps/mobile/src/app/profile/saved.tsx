import type { ReactNode } from 'react';

import { SavedScreen } from '@/features/saved/SavedScreen';
import { AccessGate } from '@/session/AccessGate';

export default function SavedRoute(): ReactNode {
  return (
    <AccessGate access="account">
      <SavedScreen />
    </AccessGate>
  );
}
