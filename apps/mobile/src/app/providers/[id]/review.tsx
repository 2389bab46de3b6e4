import type { ReactNode } from 'react';

import { ReviewScreen } from '@/features/provider/ReviewScreen';
import { AccessGate } from '@/session/AccessGate';

export default function ReviewRoute(): ReactNode {
  return (
    <AccessGate access="member">
      <ReviewScreen />
    </AccessGate>
  );
}
