import type { ReactNode } from 'react';

import { NotFoundState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { ScrollPage } from '@/components/ScrollPage';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="">
      <ScrollPage>
        <NotFoundState />
      </ScrollPage>
    </Screen>
  );
}
