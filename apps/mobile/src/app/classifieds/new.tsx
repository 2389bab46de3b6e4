import type { ReactNode } from 'react';

import { ClassifiedForm } from '@/features/classified/ClassifiedForm';
import { AccessGate } from '@/session/AccessGate';

export default function NewClassifiedRoute(): ReactNode {
  return (
    <AccessGate access="member">
      <ClassifiedForm />
    </AccessGate>
  );
}
