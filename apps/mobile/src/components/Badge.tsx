import type { ReactNode } from 'react';

import type { Tone } from '@/theme/colors';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  return (
    <Row
      gap={4}
      flexShrink={1}
      paddingHorizontal={8}
      paddingVertical={3}
      borderRadius="badge"
      backgroundColor={`${tone}Tint`}
    >
      {icon && <Icon name={icon} size={14} color={`${tone}Text`} />}
      <Text variant="overline" color={`${tone}Text`} flexShrink={1}>
        {label}
      </Text>
    </Row>
  );
}
