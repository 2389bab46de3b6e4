import type { GetProps } from '@tamagui/core';
import type { ReactNode } from 'react';

import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';

/** Text that stays legible over any photo. The caller positions it. */
export function PhotoCaption({
  text,
  ...position
}: { text: string } & GetProps<typeof Column>): ReactNode {
  return (
    <Column
      position="absolute"
      paddingHorizontal={8}
      paddingVertical={3}
      borderRadius="badge"
      backgroundColor="photoOverlay"
      pointerEvents="none"
      {...position}
    >
      <Text variant="overline" color="onFill" numberOfLines={1}>
        {text}
      </Text>
    </Column>
  );
}
