import type { ReactNode } from 'react';

import { EventForm } from '@/features/event/EventForm';
import { AccessGate } from '@/session/AccessGate';

export default function NewEventRoute(): ReactNode {
  return (
    <AccessGate access="member">
      <EventForm />
    </AccessGate>
  );
}
