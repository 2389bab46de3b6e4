import { useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createNewsItem, type NewsItem, updateNewsItem } from '@/api/generated';
import { vNewsBody, vNewsHeadline, vNewsInput } from '@/api/generated/valibot.gen';
import { closeSheet, showSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { navigateBack } from '@/components/navigation';
import { ImageField } from '@/features/photo/PhotoField';
import { useSendWithPhotos } from '@/features/photo/useSendWithPhotos';
import { useCityOptions } from '@/features/post/options';
import {
  LanguageField,
  TranslationSwitch,
  useTranslationLabel,
} from '@/features/translation/languageFields';
import { ChoiceField } from '@/forms/ChoiceField';
import { FormLayout } from '@/forms/FormLayout';
import { SentenceField, TextField } from '@/forms/TextField';
import { type Form, useApiForm } from '@/forms/useApiForm';
import { getMaxLength } from '@/forms/validation';
import { useLanguage } from '@/i18n/useLanguage';

import { buildNewsInput, buildNewsValues, type NewsValues } from './formValues';
import { NewsPreview } from './NewsPreview';

interface TextFieldsProps {
  form: Form<NewsValues>;
  prefix?: '' | 'translation.';
  formatLabel?(label: string): string;
}

function TextFields({ form, prefix = '', formatLabel = String }: TextFieldsProps): ReactNode {
  const { t } = useTranslation('news', { keyPrefix: 'editor' });
  return (
    <>
      <form.Field name={`${prefix}headline`}>
        {(field) => (
          <SentenceField
            field={field}
            label={formatLabel(t('headline'))}
            maxLength={getMaxLength(vNewsHeadline)}
          />
        )}
      </form.Field>
      <form.Field name={`${prefix}body`}>
        {(field) => (
          <TextField
            field={field}
            label={formatLabel(t('body'))}
            maxLength={getMaxLength(vNewsBody)}
            multiline
          />
        )}
      </form.Field>
    </>
  );
}

function NewsFields({ form }: { form: Form<NewsValues> }): ReactNode {
  const { t } = useTranslation('news', { keyPrefix: 'editor' });
  const language = useStore(form.store, (state) => state.values.language);
  const hasTranslation = useStore(form.store, (state) => state.values.hasTranslation);
  const formatLabel = useTranslationLabel(language);
  const cityOptions = [{ value: null, label: t('everywhere') }, ...useCityOptions()];
  return (
    <>
      <form.Field name="language">{(field) => <LanguageField field={field} />}</form.Field>
      <TextFields form={form} />
      <form.Field name="hasTranslation">
        {(field) => <TranslationSwitch field={field} language={language} />}
      </form.Field>
      {hasTranslation && <TextFields form={form} prefix="translation." formatLabel={formatLabel} />}
      <form.Field name="imageKey">
        {(field) => <ImageField field={field} label={t('image')} isOptional />}
      </form.Field>
      <form.Field name="city">
        {(field) => <ChoiceField field={field} label={t('city')} options={cityOptions} />}
      </form.Field>
    </>
  );
}

/** Publishes a news item, or edits `item`. */
export function NewsForm({ item }: { item?: NewsItem }): ReactNode {
  const { t } = useTranslation(['news', 'common']);
  const sendWithPhotos = useSendWithPhotos();
  const { form, status } = useApiForm({
    draftName: `news/${item?.id ?? 'new'}`,
    defaultValues: buildNewsValues(item, useLanguage()),
    schema: vNewsInput,
    buildInput: buildNewsInput,
    sendRequest: (input, headers) =>
      sendWithPhotos(input, (body) =>
        item ? updateNewsItem({ path: { id: item.id }, body }) : createNewsItem({ body, headers }),
      ),
    onSuccess: ({ data }) => (item ? navigateBack() : router.replace(`/news/${data.id}`)),
  });

  function showPreview(): void {
    showSheet({
      title: t('editor.preview'),
      content: <NewsPreview values={form.state.values} publishedAt={item?.publishedAt} />,
      footer: <Button variant="secondary" label={t('editor.keepEditing')} onPress={closeSheet} />,
    });
  }

  return (
    <FormLayout
      title={item ? t('editor.editTitle') : t('editor.newTitle')}
      status={status}
      submitLabel={item ? t('common:actions.saveChanges') : t('editor.publish')}
      secondaryAction={
        <Button
          variant="secondary"
          icon="eye-outline"
          label={t('editor.preview')}
          onPress={showPreview}
        />
      }
    >
      <NewsFields form={form} />
    </FormLayout>
  );
}
