import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditClassifiedScreen } from '@/features/classified/EditClassifiedScreen';
import { AccessGate } from '@/session/AccessGate';

export default function EditClassifiedRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AccessGate access="member">
      <EditClassifiedScreen id={id} />
    </AccessGate>
  );
}
