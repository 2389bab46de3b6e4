import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { PasswordField, TextField, type TextFieldProps } from '@/forms/TextField';
import type { Form } from '@/forms/useApiForm';

export function EmailField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <TextField
      label={t('fields.email')}
      placeholder={t('fields.emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NewPasswordField(props: TextFieldProps): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <PasswordField
      hint={t('fields.newPasswordHint')}
      autoComplete="new-password"
      returnKeyType="go"
      {...props}
    />
  );
}

interface CredentialFieldsProps {
  form: Form<{ email: string; password: string }>;
  isNewAccount?: boolean;
  onSubmit(): void;
}

/** An email and a password. The keyboard's return key moves to the password and then submits. */
export function CredentialFields({
  form,
  isNewAccount,
  onSubmit,
}: CredentialFieldsProps): ReactNode {
  const { t } = useTranslation('auth');
  const passwordRef = useRef<TextInput>(null);
  const passwordProps = { label: t('fields.password'), onSubmitEditing: onSubmit };
  return (
    <>
      <form.Field name="email">
        {(field) => (
          <EmailField
            field={field}
            hint={isNewAccount ? t('signUp.emailHint') : undefined}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
        )}
      </form.Field>
      <form.Field name="password">
        {(field) =>
          isNewAccount ? (
            <NewPasswordField ref={passwordRef} field={field} {...passwordProps} />
          ) : (
            <PasswordField
              ref={passwordRef}
              field={field}
              autoComplete="current-password"
              returnKeyType="go"
              {...passwordProps}
            />
          )
        }
      </form.Field>
    </>
  );
}
