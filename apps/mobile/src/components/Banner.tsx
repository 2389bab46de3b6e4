import type { ReactNode } from 'react';

import type { Tone } from '@/theme/colors';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { type Action, Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  action?: Action;
}

export function Banner({ tone, icon, message, action }: BannerProps): ReactNode {
  return (
    <Row gap={10} padding={12} borderRadius="control" backgroundColor={`${tone}Tint`}>
      <Icon name={icon} color={`${tone}Text`} />
      <Column flex={1} gap={2} alignItems="flex-start">
        <Text color={`${tone}Text`}>{message}</Text>
        {action && (
          <Touchable {...action} hitSlop={13}>
            <Text weight="bold" color={`${tone}Text`} textDecorationLine="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}
