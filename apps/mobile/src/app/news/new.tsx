import type { ReactNode } from 'react';

import { NewsForm } from '@/features/news/NewsForm';
import { AccessGate } from '@/session/AccessGate';

export default function NewNewsItemRoute(): ReactNode {
  return (
    <AccessGate access="moderator">
      <NewsForm />
    </AccessGate>
  );
}
