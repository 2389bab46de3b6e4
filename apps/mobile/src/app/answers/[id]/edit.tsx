import type { ReactNode } from 'react';

import { EditAnswerScreen } from '@/features/question/EditAnswerScreen';
import { AccessGate } from '@/session/AccessGate';

export default function EditAnswerRoute(): ReactNode {
  return (
    <AccessGate access="member">
      <EditAnswerScreen />
    </AccessGate>
  );
}
