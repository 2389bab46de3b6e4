import type { ReactNode } from 'react';

import { sizes } from '@/theme/tokens';

import { SkeletonBlock, SkeletonCard, SkeletonGroup } from './Skeleton';
import { Column, Row } from './Stack';

const FIELD_HEIGHTS = [
  sizes.buttonHeight,
  132,
  sizes.buttonHeight,
  sizes.buttonHeight,
  sizes.buttonHeight,
];

export type PageShape = 'text' | 'photoTop' | 'form';

function FormSkeleton(): ReactNode {
  return FIELD_HEIGHTS.map((height, index) => (
    <Column key={index} gap={10} paddingVertical={4}>
      <SkeletonBlock width="30%" />
      <SkeletonBlock height={height} borderRadius="control" />
    </Column>
  ));
}

function RecordSkeleton({ hasPhoto }: { hasPhoto: boolean }): ReactNode {
  return (
    <>
      {hasPhoto && (
        <SkeletonBlock height={240} margin={-sizes.pageGutter} marginBottom={4} borderRadius={0} />
      )}
      <Row gap={6}>
        <SkeletonBlock width={64} height={22} />
        <SkeletonBlock width={88} height={22} />
      </Row>
      <SkeletonBlock width="85%" height={26} />
      <SkeletonBlock />
      <SkeletonBlock width="55%" marginBottom={8} />
      {Array.from({ length: hasPhoto ? 3 : 5 }, (_, index) => (
        <SkeletonCard key={index} shape="text" />
      ))}
    </>
  );
}

/** The placeholder of a whole screen, inside the page gutter. */
export function PageSkeleton({ shape = 'text' }: { shape?: PageShape }): ReactNode {
  return (
    <SkeletonGroup>
      {shape === 'form' ? <FormSkeleton /> : <RecordSkeleton hasPhoto={shape === 'photoTop'} />}
    </SkeletonGroup>
  );
}
