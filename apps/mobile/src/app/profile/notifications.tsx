import type { ReactNode } from 'react';

import { NotificationSettingsScreen } from '@/features/notification/NotificationSettingsScreen';
import { AccessGate } from '@/session/AccessGate';

export default function NotificationSettingsRoute(): ReactNode {
  return (
    <AccessGate access="account">
      <NotificationSettingsScreen />
    </AccessGate>
  );
}
