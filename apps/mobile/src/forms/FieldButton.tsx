import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { sizes } from '@/theme/tokens';

interface FieldButtonProps {
  label: string;
  /** The current value, if there is one. */
  text: string | undefined;
  icon: IconName;
  isInvalid?: boolean;
  onPress(): void;
}

/** Looks like a text input and opens a picker. */
export function FieldButton({
  label,
  text,
  icon,
  isInvalid,
  onPress,
}: FieldButtonProps): ReactNode {
  const { t } = useTranslation();
  const displayedText = text ?? t('form.choose');
  return (
    <Touchable
      label={`${label}: ${displayedText}`}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap={8}
      minHeight={sizes.buttonHeight}
      paddingHorizontal={14}
      borderRadius="control"
      borderWidth={1}
      borderColor={isInvalid ? 'dangerText' : 'inputBorder'}
      backgroundColor="cardBackground"
    >
      <Text flexGrow={1} flexShrink={1} color={text ? 'text' : 'textMuted'}>
        {displayedText}
      </Text>
      <Icon name={icon} color="textMuted" />
    </Touchable>
  );
}
