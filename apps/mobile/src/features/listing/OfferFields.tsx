import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/forms/ChoiceField';
import { PriceField } from '@/forms/PriceField';
import type { Form } from '@/forms/useApiForm';

import type { ListingValues } from './formValues';
import { useListingOptions } from './options';

/** What is offered, and at what price. */
export function OfferFields({ form }: { form: Form<ListingValues> }): ReactNode {
  const { t } = useTranslation('listing');
  const options = useListingOptions();
  const isRental = useStore(form.store, (state) => state.values.dealType === 'rent');
  const leaseTerm = useStore(form.store, (state) => state.values.leaseTerm);
  const pricePeriod = useStore(form.store, (state) => state.values.pricePeriod);
  return (
    <>
      <form.Field name="dealType">
        {(field) => (
          <ChoiceField field={field} label={t('fields.dealType')} options={options.dealTypes} />
        )}
      </form.Field>
      <form.Field name="kind">
        {(field) => <ChoiceField field={field} label={t('fields.kind')} options={options.kinds} />}
      </form.Field>
      <form.Field name="price">
        {(field) => (
          <PriceField
            field={field}
            label={isRental ? t(`rentPerPeriod.${pricePeriod}`) : t('fields.price')}
          />
        )}
      </form.Field>
      {isRental && (
        <form.Field name="leaseTerm">
          {(field) => (
            <ChoiceField
              field={{
                state: field.state,
                // Pressing the selected term clears it.
                handleChange: (term) => field.handleChange(term === leaseTerm ? null : term),
              }}
              label={t('fields.leaseTerm')}
              hint={leaseTerm ? t(`leaseTermHints.${leaseTerm}`) : undefined}
              options={options.leaseTerms}
              isOptional
            />
          )}
        </form.Field>
      )}
      {isRental && (leaseTerm === 'seasonal' || pricePeriod !== 'month') && (
        <form.Field name="pricePeriod">
          {(field) => (
            <ChoiceField
              field={field}
              label={t('fields.pricePeriod')}
              options={options.pricePeriods}
            />
          )}
        </form.Field>
      )}
    </>
  );
}
