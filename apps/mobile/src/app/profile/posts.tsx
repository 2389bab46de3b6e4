import type { ReactNode } from 'react';

import { MyPostsScreen } from '@/features/saved/MyPostsScreen';
import { AccessGate } from '@/session/AccessGate';

export default function MyPostsRoute(): ReactNode {
  return (
    <AccessGate access="account">
      <MyPostsScreen />
    </AccessGate>
  );
}
