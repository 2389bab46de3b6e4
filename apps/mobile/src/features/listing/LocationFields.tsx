import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { vListingInput } from '@/api/generated/valibot.gen';
import { SectionHeading } from '@/components/Text';
import { AddressField } from '@/features/geocoding/AddressField';
import { useCityOptions } from '@/features/post/options';
import { ChoiceField } from '@/forms/ChoiceField';
import { TextField } from '@/forms/TextField';
import type { Form } from '@/forms/useApiForm';
import { getMaxLength } from '@/forms/validation';

import type { ListingValues } from './formValues';

export function LocationFields({ form }: { form: Form<ListingValues> }): ReactNode {
  const { t } = useTranslation('listing');
  const cityOptions = useCityOptions();
  const city = useStore(form.store, (state) => state.values.city);
  return (
    <>
      <SectionHeading marginTop={8}>{t('sections.location')}</SectionHeading>
      <form.Field name="address">
        {(field) => (
          <AddressField
            field={field}
            label={t('fields.address')}
            city={city}
            maxLength={getMaxLength(vListingInput.entries.address)}
            onMatch={(match) => {
              form.setFieldValue('city', match.city);
              if (match.neighborhood) form.setFieldValue('neighborhood', match.neighborhood);
            }}
          />
        )}
      </form.Field>
      <form.Field name="city">
        {(field) => <ChoiceField field={field} label={t('fields.city')} options={cityOptions} />}
      </form.Field>
      <form.Field name="neighborhood">
        {(field) => (
          <TextField
            field={field}
            label={city === 'other' ? t('fields.town') : t('fields.neighborhood')}
            maxLength={getMaxLength(vListingInput.entries.neighborhood)}
            autoCapitalize="words"
            isOptional
          />
        )}
      </form.Field>
    </>
  );
}
