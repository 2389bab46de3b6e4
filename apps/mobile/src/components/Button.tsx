import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { sizes } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const variants = {
  primary: { background: 'primaryFill', border: 'primaryFill', content: 'onFill' },
  create: { background: 'createFill', border: 'createFill', content: 'onFill' },
  secondary: { background: 'cardBackground', border: 'inputBorder', content: 'text' },
  danger: { background: 'dangerTint', border: 'dangerTint', content: 'dangerText' },
  link: { background: 'transparent', border: 'transparent', content: 'questionText' },
} as const;

const COMPACT_HEIGHT = 40;

export type ButtonProps = TouchableProps & {
  variant?: keyof typeof variants;
  icon?: IconName;
  isLoading?: boolean;
  /** A lower button, for use inside a card. */
  isCompact?: boolean;
};

export function Button({
  variant = 'primary',
  icon,
  isLoading,
  isCompact,
  disabled,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, border, content } = variants[variant];
  return (
    <Touchable
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap={8}
      maxWidth="100%"
      minHeight={isCompact ? COMPACT_HEIGHT : sizes.buttonHeight}
      hitSlop={isCompact ? (sizes.minTouchTarget - COMPACT_HEIGHT) / 2 : undefined}
      paddingHorizontal={variant === 'link' ? 0 : 16}
      paddingVertical={6}
      borderRadius="control"
      borderWidth={1}
      borderColor={border}
      backgroundColor={background}
      {...(disabled && { opacity: 0.5 })}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        icon && <Icon name={icon} size={20} color={content} />
      )}
      <Text
        variant={isCompact ? 'body' : 'cardTitle'}
        weight="bold"
        color={content}
        textAlign="center"
        flexShrink={1}
      >
        {props.label}
      </Text>
    </Touchable>
  );
}
