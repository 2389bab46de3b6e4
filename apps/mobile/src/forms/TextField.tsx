import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';

import { FieldFrame, type FieldProps, getFieldError } from './FieldFrame';
import { countCodePoints } from './normalization';

const COUNTER_THRESHOLD = 0.8;

export type TextFieldProps = FieldProps<string> &
  Omit<ComponentProps<typeof Input>, 'value' | 'onChangeText' | 'maxLength'> & {
    /** From `getMaxLength`. It shows a counter near the limit and never cuts pasted text. */
    maxLength?: number;
  };

export function formatCounter(text: string, maxLength: number | undefined): string | undefined {
  const length = countCodePoints(text);
  return maxLength && length >= maxLength * COUNTER_THRESHOLD
    ? `${length} / ${maxLength}`
    : undefined;
}

export function TextField({
  field,
  label,
  hint,
  isOptional,
  maxLength,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { value } = field.state;
  const isTooLong = maxLength !== undefined && countCodePoints(value) > maxLength;
  return (
    <FieldFrame
      field={field}
      label={label}
      hint={hint}
      isOptional={isOptional}
      note={formatCounter(value, maxLength)}
    >
      <Input
        label={label}
        value={value}
        onChangeText={(text) => field.handleChange(text)}
        isInvalid={isTooLong || Boolean(getFieldError(field))}
        {...inputProps}
      />
    </FieldFrame>
  );
}

/** For one long sentence: the text wraps, and Return adds no line break. */
export function SentenceField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      multiline
      submitBehavior="blurAndSubmit"
      enterKeyHint="done"
      style={{ minHeight: 68 }}
      {...props}
    />
  );
}

export function PasswordField(props: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="textMuted"
          label={isRevealed ? t('form.hidePassword') : t('form.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
