import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { signUp } from '@/api/generated';
import { vSignUpInput } from '@/api/generated/valibot.gen';
import { SubmitButton } from '@/forms/SubmitButton';
import { useApiForm } from '@/forms/useApiForm';

import { AuthHeading } from './AuthHeading';
import { AuthLayout } from './AuthLayout';
import { CredentialFields } from './credentialFields';
import { GoogleButton } from './GoogleButton';
import { TermsNotice } from './TermsNotice';
import { useAuthFlow } from './useAuthFlow';

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { continueWithSession } = useAuthFlow();
  const { form, status } = useApiForm({
    defaultValues: { email, password: '' },
    schema: vSignUpInput,
    sendRequest: (body) => signUp({ body }),
    onSuccess: ({ data }) => continueWithSession(data),
    updatesCache: true,
  });
  return (
    <AuthLayout backIcon="arrow-left" status={status}>
      <AuthHeading title={t('signUp.title')} message={t('signUp.message')} />
      <CredentialFields isNewAccount form={form} onSubmit={status.submit} />
      <TermsNotice message={t('terms.signUpNotice')} />
      <SubmitButton label={t('signUp.submit')} status={status} />
      <GoogleButton />
    </AuthLayout>
  );
}
