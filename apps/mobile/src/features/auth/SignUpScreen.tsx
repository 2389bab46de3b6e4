import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { signUp } from '@/api/generated';
import { vSignUpInput } from '@/api/generated/valibot.gen';
import { useApiForm } from '@/forms/useApiForm';

import { AuthHeading, AuthLayout, SubmitButton } from './AuthLayout';
import { EmailField, NewPasswordField } from './credentialFields';
import { GoogleButton } from './GoogleButton';
import { TermsNotice } from './TermsNotice';
import { useAuthFlow } from './useAuthFlow';

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { continueWithSession } = useAuthFlow();
  const passwordRef = useRef<TextInput>(null);
  const { form, status } = useApiForm({
    defaultValues: { email, password: '' },
    schema: vSignUpInput,
    sendRequest: (body) => signUp({ body }),
    onSuccess: ({ data }) => continueWithSession(data),
    updatesCache: true,
  });
  return (
    <AuthLayout backIcon="arrow-left">
      <AuthHeading title={t('signUp.title')} message={t('signUp.message')} />
      <form.Field name="email">
        {(field) => (
          <EmailField
            field={field}
            hint={t('signUp.emailHint')}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
        )}
      </form.Field>
      <form.Field name="password">
        {(field) => (
          <NewPasswordField
            ref={passwordRef}
            field={field}
            label={t('fields.password')}
            onSubmitEditing={status.submit}
          />
        )}
      </form.Field>
      <TermsNotice message={t('terms.signUpNotice')} />
      <SubmitButton label={t('signUp.submit')} status={status} />
      <GoogleButton />
    </AuthLayout>
  );
}
