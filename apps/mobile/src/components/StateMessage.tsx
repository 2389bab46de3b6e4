import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Tone } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import type { Action } from './Touchable';

/** The subject's icon on a sun that sets over the waves of the logo. */
function Illustration({ icon, tone }: { icon: IconName; tone: Tone }): ReactNode {
  const colors = useColors();
  return (
    <Column width={200} height={140} aria-hidden>
      <Svg width={200} height={140} fill="none" strokeLinecap="round">
        <Path d="M36 104a70 70 0 1 1 128 0z" fill={colors[`${tone}Tint`]} />
        <Circle cx={158} cy={30} r={14} fill={colors.accent} />
        <Path d="M12 40q6-6 12 0 6-6 12 0" stroke={colors.inputBorder} strokeWidth={2} />
        <Path
          d="M16 112q14-10 28 0t28 0 28 0 28 0 28 0 28 0"
          stroke={colors[`${tone}Text`]}
          strokeWidth={5}
        />
        <Path
          d="M58 128q14 10 28 0t28 0 28 0"
          stroke={colors[`${tone}Text`]}
          strokeOpacity={0.35}
          strokeWidth={5}
        />
      </Svg>
      <Column position="absolute" top={34} left={72}>
        <Icon name={icon} size={56} color={`${tone}Text`} />
      </Column>
    </Column>
  );
}

export interface StateMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action & Pick<ButtonProps, 'variant' | 'icon'>;
}

/** Fills a screen or a list that has no content to show, and says what to do next. */
export function StateMessage({
  icon,
  tone = 'question',
  title,
  message,
  action,
}: StateMessageProps): ReactNode {
  return (
    <Column alignItems="center" gap={8} paddingHorizontal={24} paddingVertical={32}>
      <Illustration icon={icon} tone={tone} />
      <Text variant="price" role="heading" textAlign="center" marginTop={8}>
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" textAlign="center" maxWidth={260}>
          {message}
        </Text>
      ) : null}
      {action && <Button marginTop={12} minWidth={160} {...action} />}
    </Column>
  );
}
