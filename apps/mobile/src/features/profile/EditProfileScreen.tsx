import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/navigation';
import { showToast } from '@/components/Toast';
import { PhoneField } from '@/features/contact/PhoneField';
import { FormLayout } from '@/forms/FormLayout';

import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const { form, status } = useProfileForm(() => {
    showToast(t('saved'));
    navigateBack();
  });
  return (
    <FormLayout
      title={t('summary.edit')}
      status={status}
      submitLabel={t('common:actions.saveChanges')}
    >
      <ProfileFields form={form} />
      <form.Field name="phone">
        {(field) => (
          <PhoneField
            isOptional
            field={field}
            label={t('fields.phone')}
            hint={t('fields.phoneHint')}
          />
        )}
      </form.Field>
    </FormLayout>
  );
}
