import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { City, Topic } from '@/api/generated';
import { vQuestionInput } from '@/api/generated/valibot.gen';
import { useCityOptions, useTopicOptions } from '@/features/post/options';
import { PickerField } from '@/forms/PickerField';
import { SentenceField, TextField } from '@/forms/TextField';
import type { Form } from '@/forms/useApiForm';
import { getMaxLength } from '@/forms/validation';

export interface QuestionValues {
  title: string;
  body: string;
  topic: Topic | '';
  city: City;
}

interface QuestionFieldsProps {
  form: Form<QuestionValues>;
  renderUnderTitle?(title: string): ReactNode;
}

export function QuestionFields({ form, renderUnderTitle }: QuestionFieldsProps): ReactNode {
  const { t } = useTranslation('question');
  const topicOptions = useTopicOptions();
  const cityOptions = useCityOptions();
  return (
    <>
      <form.Field name="title">
        {(field) => (
          <>
            <SentenceField
              field={field}
              label={t('form.title')}
              placeholder={t('form.titlePlaceholder')}
              hint={t('form.titleHint')}
              maxLength={getMaxLength(vQuestionInput.entries.title)}
            />
            {renderUnderTitle?.(field.state.value)}
          </>
        )}
      </form.Field>
      <form.Field name="body">
        {(field) => (
          <TextField
            field={field}
            label={t('form.body')}
            placeholder={t('form.bodyPlaceholder')}
            hint={t('form.publicHint')}
            maxLength={getMaxLength(vQuestionInput.entries.body)}
            isOptional
            multiline
          />
        )}
      </form.Field>
      <form.Field name="topic">
        {(field) => <PickerField field={field} label={t('form.topic')} options={topicOptions} />}
      </form.Field>
      <form.Field name="city">
        {(field) => <PickerField field={field} label={t('form.city')} options={cityOptions} />}
      </form.Field>
    </>
  );
}
