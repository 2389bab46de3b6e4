import type { ReactNode } from 'react';

import type { Tone } from '@/theme/colors';

import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

export function IconTile({
  icon,
  tone,
  size = 36,
}: {
  icon: IconName;
  tone: Tone;
  size?: number;
}): ReactNode {
  return (
    <Column
      width={size}
      height={size}
      borderRadius={size * 0.3}
      alignItems="center"
      justifyContent="center"
      backgroundColor={`${tone}Tint`}
    >
      <Icon name={icon} size={size * 0.55} color={`${tone}Text`} />
    </Column>
  );
}
