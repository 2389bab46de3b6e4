import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { signInWithGoogle } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/Button';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useServices } from '@/services';

import { useAuthFlow } from './useAuthFlow';

/** Renders nothing in a build with no Google client ID. */
export function GoogleButton(): ReactNode {
  const { t } = useTranslation('auth');
  const { googleSignIn } = useServices();
  const { continueWithSession } = useAuthFlow();
  const { mutate, isPending } = useApiMutation({
    async mutationFn() {
      const idToken = await googleSignIn
        ?.requestIdToken()
        .catch(() => showToast(t('google.failed'), 'alert-circle-outline'));
      if (idToken) {
        const { data } = await signInWithGoogle({ body: { idToken } });
        await continueWithSession(data);
      }
    },
    updatesCache: true,
  });
  if (!googleSignIn) {
    return null;
  }
  return (
    <Column gap={10} marginTop={-4}>
      <Text variant="caption" color="textMuted" textAlign="center">
        {t('google.separator')}
      </Text>
      <Button
        variant="secondary"
        icon="google"
        label={t('google.continue')}
        onPress={mutate}
        isLoading={isPending}
      />
    </Column>
  );
}
