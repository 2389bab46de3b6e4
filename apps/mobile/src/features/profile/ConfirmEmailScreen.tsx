import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmEmail, requestEmailConfirmation } from '@/api/generated';
import { vEmailConfirmationInput } from '@/api/generated/valibot.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/Button';
import { navigateBack } from '@/components/navigation';
import { OfflineBar } from '@/components/OfflineBar';
import { Screen } from '@/components/Screen';
import { ScrollPage } from '@/components/ScrollPage';
import { StateMessage } from '@/components/StateMessage';
import { AuthHeading } from '@/features/auth/AuthHeading';
import { CodeField } from '@/features/auth/CodeField';
import { FormLayout } from '@/forms/FormLayout';
import { useApiForm } from '@/forms/useApiForm';
import { updateSessionUser } from '@/session/lifecycle';
import { useCurrentUser } from '@/session/store';

function CodeRequest({ email, onSent }: { email: string; onSent(): void }): ReactNode {
  const { t } = useTranslation(['profile', 'auth']);
  const { mutate, isPending } = useApiMutation({
    mutationFn: () => requestEmailConfirmation(),
    onSuccess: onSent,
    updatesCache: true,
  });
  return (
    <>
      <StateMessage
        icon="email-outline"
        title={t('confirmEmail.introTitle')}
        message={t('confirmEmail.introMessage', { email })}
      />
      <Button label={t('auth:code.send')} onPress={mutate} isLoading={isPending} />
    </>
  );
}

function CodeForm({ email }: { email: string }): ReactNode {
  const { t } = useTranslation('profile');
  const { form, status } = useApiForm({
    defaultValues: { code: '' },
    schema: vEmailConfirmationInput,
    sendRequest: (body) => confirmEmail({ body }),
    onSuccess: ({ data }) => updateSessionUser(data),
  });
  return (
    <FormLayout
      title={t('confirmEmail.title')}
      status={status}
      submitLabel={t('confirmEmail.submit')}
    >
      <AuthHeading
        title={t('confirmEmail.codeTitle')}
        message={t('confirmEmail.codeMessage', { email })}
      />
      <form.Field name="code">
        {(field) => <CodeField field={field} requestNewCode={requestEmailConfirmation} />}
      </form.Field>
    </FormLayout>
  );
}

export function ConfirmEmailScreen(): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const { email = '', emailConfirmed } = useCurrentUser() ?? {};
  const [isCodeSent, setIsCodeSent] = useState(false);
  if (isCodeSent && !emailConfirmed) {
    return <CodeForm email={email} />;
  }
  return (
    <Screen title={t('confirmEmail.title')}>
      <OfflineBar />
      <ScrollPage>
        {emailConfirmed ? (
          <StateMessage
            icon="email-check-outline"
            tone="success"
            title={t('confirmEmail.doneTitle')}
            message={email}
            action={{ label: t('common:actions.done'), onPress: navigateBack }}
          />
        ) : (
          <CodeRequest email={email} onSent={() => setIsCodeSent(true)} />
        )}
      </ScrollPage>
    </Screen>
  );
}
