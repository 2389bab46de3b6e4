import type { ReactNode } from 'react';

import { Card, DividedRows } from './Card';
import { Column } from './Stack';
import { SectionHeading } from './Text';

interface RowGroupProps {
  title: string;
  marginTop?: number;
  children: ReactNode;
}

/** A heading above a card of divided rows. */
export function RowGroup({ title, marginTop = 6, children }: RowGroupProps): ReactNode {
  return (
    <Column gap={8} marginTop={marginTop}>
      <SectionHeading>{title}</SectionHeading>
      <Card>
        <DividedRows>{children}</DividedRows>
      </Card>
    </Column>
  );
}
