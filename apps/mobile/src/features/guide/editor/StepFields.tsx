import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { vGuideStepBody, vGuideStepInput, vGuideTitle } from '@/api/generated/valibot.gen';
import { WebsiteField } from '@/features/contact/WebsiteField';
import { useTranslationLabel } from '@/features/translation/languageFields';
import { TextField } from '@/forms/TextField';
import type { Form } from '@/forms/useApiForm';
import { getMaxLength } from '@/forms/validation';

import { AudienceField } from './AudienceField';
import type { GuideValues } from './formValues';

interface StepTextFieldsProps {
  form: Form<GuideValues>;
  path: `steps[${number}]` | `steps[${number}].translation`;
  titleLabel: string;
  bodyLabel: string;
}

function StepTextFields({ form, path, titleLabel, bodyLabel }: StepTextFieldsProps): ReactNode {
  return (
    <>
      <form.Field name={`${path}.title`}>
        {(field) => (
          <TextField field={field} label={titleLabel} maxLength={getMaxLength(vGuideTitle)} />
        )}
      </form.Field>
      <form.Field name={`${path}.body`}>
        {(field) => (
          <TextField
            field={field}
            label={bodyLabel}
            maxLength={getMaxLength(vGuideStepBody)}
            multiline
          />
        )}
      </form.Field>
    </>
  );
}

export function StepFields({ form, index }: { form: Form<GuideValues>; index: number }): ReactNode {
  const { t } = useTranslation('guide', { keyPrefix: 'editor' });
  const hasTranslation = useStore(form.store, (state) => state.values.hasTranslation);
  const formatLabel = useTranslationLabel(useStore(form.store, (state) => state.values.language));
  const path = `steps[${index}]` as const;
  return (
    <>
      <StepTextFields
        form={form}
        path={path}
        titleLabel={t('stepTitle')}
        bodyLabel={t('stepBody')}
      />
      {hasTranslation && (
        <StepTextFields
          form={form}
          path={`${path}.translation`}
          titleLabel={formatLabel(t('stepTitle'))}
          bodyLabel={formatLabel(t('stepBody'))}
        />
      )}
      <form.Field name={`${path}.agency`}>
        {(field) => (
          <TextField
            field={field}
            label={t('agency')}
            maxLength={getMaxLength(vGuideStepInput.entries.agency)}
            isOptional
          />
        )}
      </form.Field>
      <form.Field name={`${path}.website`}>
        {(field) => <WebsiteField field={field} label={t('website')} isOptional />}
      </form.Field>
      <form.Field name={`${path}.audience`}>
        {(field) => <AudienceField field={field} label={t('stepAudience')} />}
      </form.Field>
    </>
  );
}
