import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { vListingInput } from '@/api/generated/valibot.gen';
import { Card, DividedRows } from '@/components/Card';
import { SwitchRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/Text';
import { TextField } from '@/forms/TextField';
import type { Form } from '@/forms/useApiForm';
import { getMaxLength } from '@/forms/validation';

import { hasBedrooms, type ListingValues } from './formValues';
import { StepperRow } from './StepperRow';

const switches = [
  { name: 'furnished', icon: 'sofa-outline', labelKey: 'facts.furnished' },
  { name: 'petsAllowed', icon: 'paw-outline', labelKey: 'fields.petsAllowed' },
] as const;

export function FactFields({ form }: { form: Form<ListingValues> }): ReactNode {
  const { t } = useTranslation('listing');
  const kind = useStore(form.store, (state) => state.values.kind);
  const schemas = vListingInput.entries;
  return (
    <>
      <SectionHeading marginTop={8}>{t('sections.facts')}</SectionHeading>
      {kind !== 'land' && (
        <Card>
          <DividedRows>
            {hasBedrooms(kind) && (
              <form.Field name="bedrooms">
                {(field) => (
                  <StepperRow
                    field={field}
                    icon="bed-outline"
                    label={t('fields.bedrooms')}
                    schema={schemas.bedrooms}
                  />
                )}
              </form.Field>
            )}
            <form.Field name="bathrooms">
              {(field) => (
                <StepperRow
                  field={field}
                  icon="bathtub-outline"
                  label={t('fields.bathrooms')}
                  schema={schemas.bathrooms}
                />
              )}
            </form.Field>
            {switches.map(({ name, icon, labelKey }) => (
              <form.Field key={name} name={name}>
                {(field) => (
                  <SwitchRow
                    icon={icon}
                    tone="listing"
                    label={t(labelKey)}
                    value={field.state.value}
                    onChange={field.handleChange}
                  />
                )}
              </form.Field>
            ))}
          </DividedRows>
        </Card>
      )}
      <form.Field name="areaM2">
        {(field) => (
          <TextField field={field} label={t('fields.area')} inputMode="decimal" isOptional />
        )}
      </form.Field>
      <form.Field name="description">
        {(field) => (
          <TextField
            field={field}
            label={t('fields.description')}
            placeholder={t('form.descriptionPlaceholder')}
            maxLength={getMaxLength(schemas.description)}
            multiline
            isOptional
          />
        )}
      </form.Field>
    </>
  );
}
