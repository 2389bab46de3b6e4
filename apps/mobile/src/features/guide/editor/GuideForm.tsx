import { useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createGuide, type Guide, type GuideInputStatus, updateGuide } from '@/api/generated';
import { vGuideInput, vGuidePhase, vGuideSummary, vGuideTitle } from '@/api/generated/valibot.gen';
import { Button } from '@/components/Button';
import { navigateBack } from '@/components/navigation';
import { showToast } from '@/components/Toast';
import { useTopicOptions } from '@/features/post/options';
import {
  LanguageField,
  TranslationSwitch,
  useTranslationLabel,
} from '@/features/translation/languageFields';
import { FormLayout } from '@/forms/FormLayout';
import { PickerField } from '@/forms/PickerField';
import { TextField } from '@/forms/TextField';
import { type Form, useApiForm } from '@/forms/useApiForm';
import { getMaxLength } from '@/forms/validation';
import { useLanguage } from '@/i18n/useLanguage';

import { AudienceField } from './AudienceField';
import { buildGuideInput, buildGuideValues, type GuideValues } from './formValues';
import { RelatedQuestionsField } from './RelatedQuestionsField';
import { StepsEditor } from './StepsEditor';

interface TitleFieldsProps {
  form: Form<GuideValues>;
  prefix: '' | 'translation.';
  titleLabel: string;
  summaryLabel: string;
}

function TitleFields({ form, prefix, titleLabel, summaryLabel }: TitleFieldsProps): ReactNode {
  return (
    <>
      <form.Field name={`${prefix}title`}>
        {(field) => (
          <TextField field={field} label={titleLabel} maxLength={getMaxLength(vGuideTitle)} />
        )}
      </form.Field>
      <form.Field name={`${prefix}summary`}>
        {(field) => (
          <TextField
            field={field}
            label={summaryLabel}
            maxLength={getMaxLength(vGuideSummary)}
            style={{ minHeight: 88 }}
            multiline
            isOptional
          />
        )}
      </form.Field>
    </>
  );
}

function GuideFields({ form }: { form: Form<GuideValues> }): ReactNode {
  const { t } = useTranslation('guide');
  const language = useStore(form.store, (state) => state.values.language);
  const hasTranslation = useStore(form.store, (state) => state.values.hasTranslation);
  const topic = useStore(form.store, (state) => state.values.topic);
  const formatLabel = useTranslationLabel(language);
  const topicOptions = useTopicOptions();
  const phaseOptions = vGuidePhase.options.map((value) => ({ value, label: t(`phases.${value}`) }));
  return (
    <>
      <form.Field name="language">{(field) => <LanguageField field={field} />}</form.Field>
      <TitleFields
        form={form}
        prefix=""
        titleLabel={t('editor.title')}
        summaryLabel={t('editor.summary')}
      />
      <form.Field name="hasTranslation">
        {(field) => <TranslationSwitch field={field} language={language} />}
      </form.Field>
      {hasTranslation && (
        <TitleFields
          form={form}
          prefix="translation."
          titleLabel={formatLabel(t('editor.title'))}
          summaryLabel={formatLabel(t('editor.summary'))}
        />
      )}
      <form.Field name="topic">
        {(field) => <PickerField field={field} label={t('editor.topic')} options={topicOptions} />}
      </form.Field>
      <form.Field name="phase">
        {(field) => <PickerField field={field} label={t('editor.phase')} options={phaseOptions} />}
      </form.Field>
      <form.Field name="audience">
        {(field) => (
          <AudienceField
            field={field}
            label={t('editor.audience')}
            hint={t('editor.audienceHint')}
          />
        )}
      </form.Field>
      <StepsEditor form={form} />
      <form.Field name="relatedQuestions">
        {(field) => <RelatedQuestionsField field={field} topic={topic || undefined} />}
      </form.Field>
    </>
  );
}

/** Creates a guide, or edits `guide`. */
export function GuideForm({ guide }: { guide?: Guide }): ReactNode {
  const { t } = useTranslation(['guide', 'common']);
  const isDraft = !guide || guide.status === 'draft';
  const { form, status } = useApiForm({
    draftName: `guide/${guide?.id ?? 'new'}`,
    defaultValues: buildGuideValues(guide, useLanguage()),
    schema: vGuideInput,
    buildInput: buildGuideInput,
    sendRequest: (body, headers) =>
      guide ? updateGuide({ path: { id: guide.id }, body }) : createGuide({ body, headers }),
    onSuccess: ({ data }) => {
      showToast(t(`editor.savedAs.${data.status}`));
      if (guide) navigateBack();
      else router.replace(`/guides/${data.id}`);
    },
  });

  /** An undefined `newStatus` leaves the guide's status unchanged. */
  function submitWithStatus(newStatus: GuideInputStatus | undefined): void {
    form.setFieldValue('status', newStatus);
    status.submit();
  }

  return (
    <FormLayout
      title={guide ? t('editor.editTitle') : t('editor.newTitle')}
      status={{ ...status, submit: () => submitWithStatus(isDraft ? 'published' : undefined) }}
      submitLabel={isDraft ? t('editor.publish') : t('common:actions.saveChanges')}
      secondaryAction={
        isDraft && (
          <Button
            variant="secondary"
            label={t('editor.saveDraft')}
            onPress={() => submitWithStatus('draft')}
          />
        )
      }
    >
      <GuideFields form={form} />
    </FormLayout>
  );
}
