import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/features/profile/ProfileFields';
import { useProfileForm } from '@/features/profile/useProfileForm';
import { FormLayout } from '@/forms/FormLayout';

import { AuthHeading } from './AuthHeading';
import { useAuthFlow } from './useAuthFlow';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { finishFlow } = useAuthFlow();
  const { form, status } = useProfileForm(finishFlow);
  return (
    <FormLayout title={t('setup.barTitle')} status={status} submitLabel={t('setup.submit')}>
      <AuthHeading title={t('setup.title')} message={t('setup.message')} />
      <ProfileFields form={form} />
    </FormLayout>
  );
}
