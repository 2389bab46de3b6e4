import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { vProviderInput } from '@/api/generated/valibot.gen';
import { AddressField } from '@/features/geocoding/AddressField';
import { useCityOptions } from '@/features/post/options';
import { PickerField } from '@/forms/PickerField';
import { TextField } from '@/forms/TextField';
import type { Form } from '@/forms/useApiForm';
import { getMaxLength } from '@/forms/validation';

import type { ProviderFormValues } from './formValues';

export function ProviderLocationFields({ form }: { form: Form<ProviderFormValues> }): ReactNode {
  const { t } = useTranslation('provider');
  const cityOptions = useCityOptions();
  const city = useStore(form.store, (state) => state.values.city);
  return (
    <>
      <form.Field name="city">
        {(field) => <PickerField field={field} label={t('form.city')} options={cityOptions} />}
      </form.Field>
      <form.Field name="address">
        {(field) => (
          <AddressField
            field={field}
            label={t('form.address')}
            city={city}
            maxLength={getMaxLength(vProviderInput.entries.address)}
            onMatch={(match) => {
              form.setFieldValue('city', match.city);
              form.setFieldValue('neighborhood', match.neighborhood ?? '');
            }}
          />
        )}
      </form.Field>
      <form.Field name="neighborhood">
        {(field) => (
          <TextField
            field={field}
            isOptional
            label={t('form.neighborhood')}
            autoCapitalize="words"
            maxLength={getMaxLength(vProviderInput.entries.neighborhood)}
          />
        )}
      </form.Field>
    </>
  );
}
