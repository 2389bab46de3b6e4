import type { ReactNode } from 'react';

import { ModerationScreen } from '@/features/moderation/ModerationScreen';
import { AccessGate } from '@/session/AccessGate';

export default function ModerationRoute(): ReactNode {
  return (
    <AccessGate access="moderator">
      <ModerationScreen />
    </AccessGate>
  );
}
