import type { ReactNode } from 'react';

import type { Provider } from '@/api/generated';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';

import { categoryIcons } from './options';
import { useProviderSubtitle } from './useProviderSubtitle';

export function ProviderHeading({ provider }: { provider: Provider }): ReactNode {
  const subtitle = useProviderSubtitle(provider);
  return (
    <Row columnGap={14} rowGap={8} flexWrap="wrap">
      <IconTile icon={categoryIcons[provider.category]} tone="provider" size={64} />
      <Column flexShrink={1} gap={2}>
        <Text variant="detailTitle" role="heading">
          {provider.name}
        </Text>
        <Text color="textMuted">{subtitle}</Text>
      </Column>
    </Row>
  );
}
