import type { ReactNode } from 'react';

import type { Tone } from '@/theme/colors';

import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

const avatarTones: Tone[] = ['guide', 'listing', 'event', 'provider', 'question'];

interface AvatarProps {
  /** Absent for a visitor or a former member. */
  name: string | null | undefined;
  size?: number;
}

export function Avatar({ name, size = 24 }: AvatarProps): ReactNode {
  const codePoint = name?.toUpperCase().codePointAt(0);
  const tone = (codePoint && avatarTones[codePoint % avatarTones.length]) || 'news';
  return (
    <Column
      width={size}
      height={size}
      borderRadius="pill"
      alignItems="center"
      justifyContent="center"
      backgroundColor={`${tone}Tint`}
      aria-hidden
    >
      {codePoint ? (
        <Text
          weight="bold"
          color={`${tone}Text`}
          fontSize={size * 0.46}
          lineHeight={`${size}px`}
          maxFontSizeMultiplier={1}
        >
          {String.fromCodePoint(codePoint)}
        </Text>
      ) : (
        <Icon name="account" size={size * 0.62} color={`${tone}Text`} />
      )}
    </Column>
  );
}
