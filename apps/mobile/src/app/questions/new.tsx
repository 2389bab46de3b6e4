import type { ReactNode } from 'react';

import { AskScreen } from '@/features/question/AskScreen';
import { AccessGate } from '@/session/AccessGate';

export default function AskRoute(): ReactNode {
  return (
    <AccessGate access="member">
      <AskScreen />
    </AccessGate>
  );
}
