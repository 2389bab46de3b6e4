import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';
import { shadows, sizes } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = TouchableProps & {
  icon: IconName;
  color?: ColorName;
  /** Draws a disc behind the icon, for use over a photo or a map. */
  isFloating?: boolean;
};

export function IconButton({
  icon,
  color,
  isFloating,
  children,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      width={sizes.minTouchTarget}
      height={sizes.minTouchTarget}
      alignItems="center"
      justifyContent="center"
      {...props}
    >
      <Column
        padding={8}
        borderRadius="pill"
        {...(isFloating && { backgroundColor: 'cardBackground', boxShadow: shadows.floating })}
      >
        <Icon name={icon} size={24} color={color} />
      </Column>
      {children}
    </Touchable>
  );
}
