import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmPasswordReset, requestPasswordReset } from '@/api/generated';
import { vPasswordResetConfirmationInput } from '@/api/generated/valibot.gen';
import { showToast } from '@/components/Toast';
import { SubmitButton } from '@/forms/SubmitButton';
import { useApiForm } from '@/forms/useApiForm';

import { AuthHeading } from './AuthHeading';
import { AuthLayout } from './AuthLayout';
import { CodeField } from './CodeField';
import { NewPasswordField } from './credentialFields';
import { useAuthFlow } from './useAuthFlow';

export function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { email } = useLocalSearchParams<{ email?: string }>();
  const { continueWithSession } = useAuthFlow();
  const { form, status } = useApiForm({
    defaultValues: { email, code: '', password: '' },
    schema: vPasswordResetConfirmationInput,
    sendRequest: (body) => confirmPasswordReset({ body }),
    async onSuccess({ data }) {
      await continueWithSession(data);
      showToast(t('resetPassword.done'));
    },
    updatesCache: true,
  });
  if (!email) {
    return <Redirect href="/forgot-password" />;
  }
  return (
    <AuthLayout backIcon="arrow-left" status={status}>
      <AuthHeading
        title={t('resetPassword.title')}
        message={t('resetPassword.message', { email })}
      />
      <form.Field name="code">
        {(field) => (
          <CodeField
            field={field}
            requestNewCode={() => requestPasswordReset({ body: { email } })}
          />
        )}
      </form.Field>
      <form.Field name="password">
        {(field) => (
          <NewPasswordField
            field={field}
            label={t('fields.newPassword')}
            onSubmitEditing={status.submit}
          />
        )}
      </form.Field>
      <SubmitButton label={t('resetPassword.submit')} status={status} />
    </AuthLayout>
  );
}
