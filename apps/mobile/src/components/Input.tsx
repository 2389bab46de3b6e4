import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { fontFamilies, fontSizes, sizes } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Row } from './Stack';

const TEXT_AREA_HEIGHT = 132;

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** What a screen reader says. */
  label: string;
  isInvalid?: boolean;
  /** The rounded shape of a search field or a composer. */
  isPill?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Input({
  label,
  isInvalid,
  isPill,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...props
}: InputProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const isTextArea = props.multiline && !isPill;
  const controlHeight = isPill ? sizes.minTouchTarget : sizes.buttonHeight;

  function getBorderColor(): ColorName {
    if (isInvalid) return 'dangerText';
    if (isFocused) return 'questionText';
    return isPill ? 'border' : 'inputBorder';
  }

  return (
    <Row
      gap={8}
      paddingLeft={14}
      paddingRight={trailing ? 2 : 14}
      borderRadius={isPill ? 'sheet' : 'control'}
      borderWidth={1}
      borderColor={getBorderColor()}
      backgroundColor="cardBackground"
    >
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.questionText}
        textAlignVertical={isTextArea ? 'top' : 'center'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          {
            flex: 1,
            minWidth: 0,
            minHeight: isTextArea ? TEXT_AREA_HEIGHT : controlHeight - 2,
            paddingVertical: 12,
            outlineWidth: 0,
            outlineStyle: 'solid',
            color: colors.text,
            fontFamily: fontFamilies.regular,
            fontSize: fontSizes.cardTitle,
          },
          style,
        ]}
        {...props}
      />
      {trailing}
    </Row>
  );
}
