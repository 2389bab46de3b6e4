import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordField, TextField, type TextFieldProps } from '@/forms/TextField';

type CredentialFieldProps = Omit<TextFieldProps, 'label'>;

export function EmailField(props: CredentialFieldProps): ReactNode {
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
