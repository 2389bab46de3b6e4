import type { ReactNode } from 'react';

import { ProviderForm } from '@/features/provider/ProviderForm';
import { AccessGate } from '@/session/AccessGate';

export default function NewProviderRoute(): ReactNode {
  return (
    <AccessGate access="member">
      <ProviderForm />
    </AccessGate>
  );
}
