import type { ReactNode } from 'react';

import { Card, DividedRows } from '@/components/Card';
import { Column } from '@/components/Stack';
import { SectionHeading } from '@/components/Text';

export function RowGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap={8} marginTop={6}>
      <SectionHeading>{title}</SectionHeading>
      <Card>
        <DividedRows>{children}</DividedRows>
      </Card>
    </Column>
  );
}
