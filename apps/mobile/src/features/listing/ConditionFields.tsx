import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/components/Text';
import { MultipleChoiceField } from '@/forms/ChoiceField';
import { PriceField } from '@/forms/PriceField';
import type { Form } from '@/forms/useApiForm';

import type { ListingValues } from './formValues';
import { useListingOptions } from './options';

/** What a tenant or a buyer needs besides the price. */
export function ConditionFields({ form }: { form: Form<ListingValues> }): ReactNode {
  const { t } = useTranslation('listing');
  const options = useListingOptions();
  const isRental = useStore(form.store, (state) => state.values.dealType === 'rent');
  return (
    <>
      <SectionHeading marginTop={8}>{t('sections.conditions')}</SectionHeading>
      <form.Field name="commonExpenses">
        {(field) => (
          <PriceField
            field={field}
            label={t('fields.commonExpenses')}
            hint={t('form.commonExpensesHint')}
            isOptional
          />
        )}
      </form.Field>
      {isRental && (
        <form.Field name="acceptedGuarantees">
          {(field) => (
            <MultipleChoiceField
              field={field}
              label={t('fields.guarantees')}
              hint={t('form.guaranteesHint')}
              options={options.guarantees}
              isOptional
            />
          )}
        </form.Field>
      )}
    </>
  );
}
