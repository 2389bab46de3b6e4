import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { signIn } from '@/api/generated';
import { vSignInInput } from '@/api/generated/valibot.gen';
import { Button } from '@/components/Button';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SubmitButton } from '@/forms/SubmitButton';
import { useApiForm } from '@/forms/useApiForm';
import { useServices } from '@/services';
import type { SignInReason } from '@/session/requireAccount';

import { AuthHeading } from './AuthHeading';
import { AuthLayout } from './AuthLayout';
import { CredentialFields } from './credentialFields';
import { GoogleButton } from './GoogleButton';
import { TermsNotice } from './TermsNotice';
import { useAuthFlow } from './useAuthFlow';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { reason = 'continue' } = useLocalSearchParams<{ reason?: SignInReason }>();
  const { continueWithSession } = useAuthFlow();
  const { googleSignIn } = useServices();
  const { form, status } = useApiForm({
    defaultValues: { email: '', password: '' },
    schema: vSignInInput,
    sendRequest: (body) => signIn({ body }),
    onSuccess: ({ data }) => continueWithSession(data),
    updatesCache: true,
  });

  function openWithEmail(pathname: '/sign-up' | '/forgot-password'): void {
    router.push({ pathname, params: { email: form.state.values.email } });
  }

  return (
    <AuthLayout backIcon="close" status={status}>
      <AuthHeading
        title={t([`signIn.titles.${reason}`, 'signIn.titles.continue'])}
        message={reason === 'expired' ? t('signIn.expiredMessage') : t('signIn.message')}
      />
      <CredentialFields form={form} onSubmit={status.submit} />
      <Button
        isCompact
        variant="link"
        label={t('signIn.forgotPassword')}
        onPress={() => openWithEmail('/forgot-password')}
        alignSelf="flex-end"
        marginVertical={-8}
      />
      <SubmitButton label={t('signIn.submit')} status={status} />
      <GoogleButton />
      <Row columnGap={6} justifyContent="center" flexWrap="wrap">
        <Text>{t('signIn.noAccount')}</Text>
        <Button
          isCompact
          variant="link"
          label={t('signIn.createAccount')}
          onPress={() => openWithEmail('/sign-up')}
        />
      </Row>
      {googleSignIn && <TermsNotice message={t('terms.googleNotice')} />}
    </AuthLayout>
  );
}
