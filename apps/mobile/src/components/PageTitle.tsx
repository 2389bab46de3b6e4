import type { ReactNode } from 'react';

import { Row } from './Stack';
import { Text } from './Text';

/** The large title of a tab. `children` are controls at the end of its row. */
export function PageTitle({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <Row gap={8} justifyContent="space-between" flexWrap="wrap">
      <Text variant="pageTitle" role="heading" flexShrink={1}>
        {title}
      </Text>
      {children}
    </Row>
  );
}
