import type { ReactNode } from 'react';

import { ListingForm } from '@/features/listing/ListingForm';
import { AccessGate } from '@/session/AccessGate';

export default function NewListingRoute(): ReactNode {
  return (
    <AccessGate access="member">
      <ListingForm />
    </AccessGate>
  );
}
