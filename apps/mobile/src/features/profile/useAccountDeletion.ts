import { isCancel } from 'axios';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { deleteMe } from '@/api/generated';
import { type ApiMutation, useApiMutation } from '@/api/useApiMutation';
import { showToast } from '@/components/Toast';
import { type AppServices, useServices } from '@/services';
import { eraseSession } from '@/session/lifecycle';
import { getSession } from '@/session/store';

interface DeletionOptions {
  eraseAnswers: boolean;
}

async function deleteAccount(services: AppServices, query: DeletionOptions): Promise<void> {
  const session = getSession();
  await deleteMe({ query }).catch((error: unknown) => {
    // Another request's 401 can end the session first, which cancels the successful response.
    if (!isCancel(error)) throw error;
  });
  if (session) await eraseSession(services, session);
}

/** Deletes the account on the server and on this device, and goes to Home. */
export function useAccountDeletion(): ApiMutation<DeletionOptions> {
  const { t } = useTranslation('profile');
  const services = useServices();
  return useApiMutation({
    mutationFn: (options: DeletionOptions) => deleteAccount(services, options),
    onSuccess() {
      router.dismissTo('/');
      showToast(t('deletion.done'));
    },
  });
}
