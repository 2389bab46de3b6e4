import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createProvider, type Provider, updateProvider } from '@/api/generated';
import { getProviderQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { vProviderInput } from '@/api/generated/valibot.gen';
import { Banner } from '@/components/Banner';
import { PhoneField } from '@/features/contact/PhoneField';
import { WebsiteField } from '@/features/contact/WebsiteField';
import { findAddressErrors } from '@/features/geocoding/addressValue';
import { showSubmittedPost } from '@/features/post/showSubmittedPost';
import { ChoiceField, MultipleChoiceField } from '@/forms/ChoiceField';
import { FormLayout } from '@/forms/FormLayout';
import { TextField } from '@/forms/TextField';
import { useApiForm } from '@/forms/useApiForm';
import { getMaxLength } from '@/forms/validation';
import { usePreferences } from '@/session/preferences';

import { buildProviderInput, buildProviderValues } from './formValues';
import { useCategoryOptions, useSpokenLanguageOptions } from './options';
import { ProviderLocationFields } from './ProviderLocationFields';

/** Submits a provider, or edits `provider`. */
export function ProviderForm({ provider }: { provider?: Provider }): ReactNode {
  const { t } = useTranslation(['provider', 'common']);
  const selectedCity = usePreferences((state) => state.city);
  const categoryOptions = useCategoryOptions();
  const languageOptions = useSpokenLanguageOptions();
  const { form, status } = useApiForm({
    draftName: `provider/${provider?.id ?? 'new'}`,
    defaultValues: buildProviderValues(provider, selectedCity),
    volatileDefaults: provider ? [] : ['city'],
    schema: vProviderInput,
    buildInput: buildProviderInput,
    findErrors: (values) => findAddressErrors(values.address),
    sendRequest: (body, headers) =>
      provider
        ? updateProvider({ path: { id: provider.id }, body })
        : createProvider({ body, headers }),
    onSuccess: ({ data }) => {
      const queryKey = getProviderQueryKey({ path: { id: data.id } });
      showSubmittedPost({ type: 'provider', record: data, queryKey, isNew: !provider });
    },
  });

  return (
    <FormLayout
      title={provider ? t('form.editTitle') : t('form.newTitle')}
      status={status}
      submitLabel={provider ? t('common:actions.saveChanges') : t('form.submit')}
    >
      {provider && provider.status !== 'pending' ? (
        <Banner tone="guide" icon="alert-outline" message={t('form.editNotice')} />
      ) : (
        <Banner tone="news" icon="shield-check-outline" message={t('form.newNotice')} />
      )}
      <form.Field name="name">
        {(field) => (
          <TextField
            field={field}
            label={t('form.name')}
            placeholder={t('form.namePlaceholder')}
            autoCapitalize="words"
            maxLength={getMaxLength(vProviderInput.entries.name)}
          />
        )}
      </form.Field>
      <form.Field name="category">
        {(field) => <ChoiceField field={field} label={t('category')} options={categoryOptions} />}
      </form.Field>
      <form.Field name="description">
        {(field) => (
          <TextField
            field={field}
            multiline
            isOptional
            label={t('form.description')}
            placeholder={t('form.descriptionPlaceholder')}
            maxLength={getMaxLength(vProviderInput.entries.description)}
          />
        )}
      </form.Field>
      <form.Field name="languages">
        {(field) => (
          <MultipleChoiceField
            field={field}
            label={t('spokenLanguages')}
            options={languageOptions}
          />
        )}
      </form.Field>
      <form.Field name="phone">
        {(field) => <PhoneField field={field} label={t('form.phone')} isOptional />}
      </form.Field>
      <form.Field name="website">
        {(field) => <WebsiteField field={field} label={t('form.website')} isOptional />}
      </form.Field>
      <ProviderLocationFields form={form} />
    </FormLayout>
  );
}
