import type { ReactNode } from 'react';

import { PhotoCaption } from './PhotoCaption';

export function PhotoCounter({ index, count }: { index: number; count: number }): ReactNode {
  return count > 1 ? (
    <PhotoCaption text={`${index + 1} / ${count}`} right={12} bottom={12} />
  ) : null;
}
