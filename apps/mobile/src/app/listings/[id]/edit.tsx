import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditListingScreen } from '@/features/listing/EditListingScreen';
import { AccessGate } from '@/session/AccessGate';

export default function EditListingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AccessGate access="member">
      <EditListingScreen id={id} />
    </AccessGate>
  );
}
