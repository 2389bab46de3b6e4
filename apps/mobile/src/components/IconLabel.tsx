import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  numberOfLines?: number;
}

/** A small fact with its icon, such as "3 answers". */
export function IconLabel({
  icon,
  label,
  color = 'textMuted',
  numberOfLines,
}: IconLabelProps): ReactNode {
  return (
    <Row gap={4} flexShrink={1}>
      <Icon name={icon} size={16} color={color} />
      <Text
        variant="caption"
        color={color}
        numberOfLines={numberOfLines}
        flexShrink={1}
        minWidth={0}
      >
        {label}
      </Text>
    </Row>
  );
}
