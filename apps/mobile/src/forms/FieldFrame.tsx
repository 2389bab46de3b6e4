import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';

import { useInvalidFieldRef } from './invalidFields';

/** The part of a TanStack Form field that a field component uses. */
export interface FormField<Value> {
  state: { value: Value; meta: { errors: unknown[] } };
  handleChange(value: NoInfer<Value>): void;
}

export interface FieldProps<Value> {
  field: FormField<Value>;
  label: string;
  hint?: string;
  isOptional?: boolean;
}

export function getFieldError(field: Pick<FormField<unknown>, 'state'>): string | undefined {
  return field.state.meta.errors.find((error) => typeof error === 'string');
}

export function ErrorText({ message }: { message: string }): ReactNode {
  return (
    <Row gap={6} alignItems="flex-start" role="alert" aria-live="polite">
      <Icon name="alert-circle" size={17} color="dangerText" />
      <Text variant="caption" weight="semibold" color="dangerText" flex={1}>
        {message}
      </Text>
    </Row>
  );
}

interface FieldFrameProps extends Omit<FieldProps<unknown>, 'field'> {
  field: Pick<FormField<unknown>, 'state'>;
  /** Shown opposite the label, such as a character counter. */
  note?: string;
  children: ReactNode;
}

/** The label above a control, and its error or hint under it. */
export function FieldFrame({
  field,
  label,
  hint,
  isOptional,
  note,
  children,
}: FieldFrameProps): ReactNode {
  const { t } = useTranslation();
  const error = getFieldError(field);
  const frameRef = useInvalidFieldRef(Boolean(error));
  const sideText = note ?? (isOptional ? t('form.optional') : undefined);
  return (
    <View ref={frameRef} style={{ gap: 6 }}>
      <Row gap={8} justifyContent="space-between">
        <Text weight="bold" flexShrink={1}>
          {label}
        </Text>
        {sideText ? (
          <Text variant="caption" color="textMuted">
            {sideText}
          </Text>
        ) : null}
      </Row>
      {children}
      {error ? <ErrorText message={error} /> : null}
      {!error && hint ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
