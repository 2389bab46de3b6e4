import { styled } from '@tamagui/core';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import type { Tone } from '@/theme/colors';
import { shadows } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Column, Divider, Row } from './Stack';
import { SectionHeading, Text } from './Text';
import { type Action, Touchable, type TouchableProps } from './Touchable';

const cardStyle = {
  backgroundColor: 'cardBackground',
  borderRadius: 'card',
  borderWidth: 1,
  borderColor: 'border',
  overflow: 'hidden',
  boxShadow: shadows.card,
} as const;

export const Card = styled(Column, cardStyle);

export function TouchableCard(props: TouchableProps): ReactNode {
  return <Touchable {...cardStyle} {...props} />;
}

/** Draws a line between each child and the next. */
export function DividedRows({ children }: { children: ReactNode }): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}

interface SectionCardProps {
  tone: Tone;
  icon: IconName;
  title: string;
  action?: Action;
  children: ReactNode;
}

/** A card under a tinted caption band. */
export function SectionCard({ tone, icon, title, action, children }: SectionCardProps): ReactNode {
  return (
    <Card>
      <Row gap={8} minHeight={42} paddingHorizontal={14} backgroundColor={`${tone}Tint`}>
        <Icon name={icon} size={18} color={`${tone}Text`} />
        <SectionHeading color={`${tone}Text`} flex={1} paddingVertical={6}>
          {title}
        </SectionHeading>
        {action && (
          <Touchable
            label={`${action.label}: ${title}`}
            onPress={action.onPress}
            hitSlop={15}
            flexShrink={1}
          >
            <Text variant="caption" weight="bold" color={`${tone}Text`}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      {children}
    </Card>
  );
}
