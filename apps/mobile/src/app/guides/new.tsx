import type { ReactNode } from 'react';

import { GuideForm } from '@/features/guide/editor/GuideForm';
import { AccessGate } from '@/session/AccessGate';

export default function NewGuideRoute(): ReactNode {
  return (
    <AccessGate access="moderator">
      <GuideForm />
    </AccessGate>
  );
}
