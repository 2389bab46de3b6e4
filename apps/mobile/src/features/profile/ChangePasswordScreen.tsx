import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { changePassword } from '@/api/generated';
import { vPasswordChangeInput } from '@/api/generated/valibot.gen';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { navigateBack } from '@/components/navigation';
import { showToast } from '@/components/Toast';
import { NewPasswordField } from '@/features/auth/credentialFields';
import { FormLayout } from '@/forms/FormLayout';
import { PasswordField } from '@/forms/TextField';
import { useApiForm } from '@/forms/useApiForm';
import { useCurrentUser } from '@/session/store';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'profile']);
  const email = useCurrentUser()?.email;
  const { form, status } = useApiForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    schema: vPasswordChangeInput,
    sendRequest: (body) => changePassword({ body }),
    onSuccess() {
      showToast(t('resetPassword.done'));
      navigateBack();
    },
    updatesCache: true,
  });
  return (
    <FormLayout
      title={t('profile:password.change')}
      status={status}
      submitLabel={t('resetPassword.submit')}
    >
      <Banner tone="question" icon="cellphone-lock" message={t('profile:password.notice')} />
      <form.Field name="currentPassword">
        {(field) => (
          <PasswordField
            field={field}
            label={t('fields.currentPassword')}
            autoComplete="current-password"
          />
        )}
      </form.Field>
      <form.Field name="newPassword">
        {(field) => (
          <NewPasswordField
            field={field}
            label={t('fields.newPassword')}
            onSubmitEditing={status.submit}
          />
        )}
      </form.Field>
      <Button
        isCompact
        variant="link"
        label={t('profile:password.forgot')}
        onPress={() => router.replace({ pathname: '/forgot-password', params: { email } })}
        alignSelf="flex-start"
      />
    </FormLayout>
  );
}
