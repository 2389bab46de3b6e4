import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Classified } from '@/api/generated';
import { vClassifiedInput } from '@/api/generated/valibot.gen';
import { ContactFields } from '@/features/contact/ContactFields';
import { PhotoField } from '@/features/photo/PhotoField';
import { useCityOptions } from '@/features/post/options';
import { ChoiceField } from '@/forms/ChoiceField';
import { FormLayout } from '@/forms/FormLayout';
import { PickerField } from '@/forms/PickerField';
import { PriceField } from '@/forms/PriceField';
import { TextField } from '@/forms/TextField';
import { getMaxLength } from '@/forms/validation';

import { useCategoryOptions, useConditionOptions } from './options';
import { useClassifiedForm } from './useClassifiedForm';

const schemas = vClassifiedInput.entries;
const MAX_PHOTO_COUNT = schemas.photoKeys.wrapped.pipe[1].requirement;

export function ClassifiedForm({ ad }: { ad?: Classified }): ReactNode {
  const { t } = useTranslation(['classified', 'common']);
  const { form, status } = useClassifiedForm(ad);
  const categoryOptions = useCategoryOptions();
  const conditionOptions = useConditionOptions();
  const cityOptions = useCityOptions();
  const offerOptions = [
    { value: false, label: t('form.forSale') },
    { value: true, label: t('common:price.free') },
  ];
  return (
    <FormLayout
      title={ad ? t('form.editTitle') : t('form.newTitle')}
      status={status}
      submitLabel={ad ? t('common:actions.saveChanges') : t('form.publish')}
    >
      <form.Field name="photoKeys">
        {(field) => (
          <PhotoField
            field={field}
            label={t('fields.photos')}
            maxCount={MAX_PHOTO_COUNT}
            isOptional
          />
        )}
      </form.Field>
      <form.Field name="title">
        {(field) => (
          <TextField
            field={field}
            label={t('fields.title')}
            placeholder={t('form.titlePlaceholder')}
            maxLength={getMaxLength(schemas.title)}
          />
        )}
      </form.Field>
      <form.Field name="category">
        {(field) => (
          <ChoiceField field={field} label={t('fields.category')} options={categoryOptions} />
        )}
      </form.Field>
      <form.Field name="condition">
        {(field) => (
          <ChoiceField field={field} label={t('fields.condition')} options={conditionOptions} />
        )}
      </form.Field>
      <form.Field name="isFree">
        {(freeField) => (
          <>
            <ChoiceField field={freeField} label={t('fields.offer')} options={offerOptions} />
            {!freeField.state.value && (
              <form.Field name="price">
                {(field) => <PriceField field={field} label={t('fields.price')} />}
              </form.Field>
            )}
          </>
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
      <form.Field name="city">
        {(field) => <PickerField field={field} label={t('fields.city')} options={cityOptions} />}
      </form.Field>
      <ContactFields form={form} />
    </FormLayout>
  );
}
