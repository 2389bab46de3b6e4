import type { ReactNode } from 'react';

import { EditQuestionScreen } from '@/features/question/EditQuestionScreen';
import { AccessGate } from '@/session/AccessGate';

export default function EditQuestionRoute(): ReactNode {
  return (
    <AccessGate access="member">
      <EditQuestionScreen />
    </AccessGate>
  );
}
