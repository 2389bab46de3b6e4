import type { ReactNode } from 'react';

import { PageTitle } from '@/components/PageTitle';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';

export function AuthHeading({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Column gap={4}>
      <PageTitle title={title} />
      <Text color="textMuted">{message}</Text>
    </Column>
  );
}
