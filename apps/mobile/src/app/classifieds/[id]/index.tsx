import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ClassifiedScreen } from '@/features/classified/ClassifiedScreen';

export default function ClassifiedRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ClassifiedScreen id={id} />;
}
