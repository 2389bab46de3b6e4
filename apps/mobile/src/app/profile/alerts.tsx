import type { ReactNode } from 'react';

import { AlertsScreen } from '@/features/alert/AlertsScreen';
import { AccessGate } from '@/session/AccessGate';

export default function AlertsRoute(): ReactNode {
  return (
    <AccessGate access="account">
      <AlertsScreen />
    </AccessGate>
  );
}
