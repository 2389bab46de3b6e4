import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Column } from '@/components/Stack';
import { SectionHeading } from '@/components/Text';
import { TextField } from '@/forms/TextField';
import type { Form } from '@/forms/useApiForm';

import type { ContactValues } from './contactValues';
import { PhoneField } from './PhoneField';

/** The contact section of a listing or an ad. It is never filled in from the account. */
export function ContactFields<Values extends ContactValues>({
  form,
}: {
  form: Form<Values>;
}): ReactNode {
  const { t } = useTranslation('contact');
  // TanStack Form cannot resolve field names on a type parameter.
  const contactForm = form as unknown as Form<ContactValues>;
  return (
    <>
      <Column gap={8} marginTop={6}>
        <SectionHeading>{t('heading')}</SectionHeading>
        <Banner tone="news" icon="eye-outline" message={t('publicNote')} />
      </Column>
      <contactForm.Field name="contactPhone">
        {(field) => <PhoneField field={field} label={t('phone')} />}
      </contactForm.Field>
      <contactForm.Field name="contactEmail">
        {(field) => (
          <TextField
            field={field}
            label={t('email')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </contactForm.Field>
    </>
  );
}
