import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { requestPasswordReset } from '@/api/generated';
import { vPasswordResetInput } from '@/api/generated/valibot.gen';
import { SubmitButton } from '@/forms/SubmitButton';
import { useApiForm } from '@/forms/useApiForm';

import { AuthHeading } from './AuthHeading';
import { AuthLayout } from './AuthLayout';
import { EmailField } from './credentialFields';

export function ForgotPasswordScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { form, status } = useApiForm({
    defaultValues: { email },
    schema: vPasswordResetInput,
    sendRequest: (body) => requestPasswordReset({ body }).then(() => body),
    onSuccess: (params) => router.push({ pathname: '/reset-password', params }),
    updatesCache: true,
  });
  return (
    <AuthLayout backIcon="arrow-left" status={status}>
      <AuthHeading title={t('forgotPassword.title')} message={t('forgotPassword.message')} />
      <form.Field name="email">
        {(field) => (
          <EmailField field={field} returnKeyType="send" onSubmitEditing={status.submit} />
        )}
      </form.Field>
      <SubmitButton label={t('code.send')} status={status} />
    </AuthLayout>
  );
}
