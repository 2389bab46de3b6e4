import { styled } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from './Card';
import { Column } from './Stack';

export const SkeletonBlock = styled(Column, {
  height: 14,
  borderRadius: 'badge',
  backgroundColor: 'insetBackground',
});

/** Where a card has its photo. */
export type SkeletonShape = 'text' | 'photoLeft' | 'photoTop';

/** Screen readers read its blocks as one progress indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={12} accessible role="progressbar" aria-label={t('states.loading')}>
      {children}
    </Column>
  );
}

export function SkeletonCard({ shape }: { shape: SkeletonShape }): ReactNode {
  return (
    <Card flexDirection={shape === 'photoLeft' ? 'row' : 'column'}>
      {shape === 'photoTop' && <SkeletonBlock height={180} borderRadius={0} />}
      {shape === 'photoLeft' && <SkeletonBlock width={108} height="auto" borderRadius={0} />}
      <Column flexGrow={1} gap={12} padding={14}>
        <SkeletonBlock width="35%" height={20} />
        <SkeletonBlock width="90%" />
        <SkeletonBlock width="60%" />
      </Column>
    </Card>
  );
}

export function Skeleton({
  shape = 'text',
  count = 4,
}: {
  shape?: SkeletonShape;
  count?: number;
}): ReactNode {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <SkeletonCard key={index} shape={shape} />
      ))}
    </SkeletonGroup>
  );
}
