import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { is } from 'valibot';

import { createQuestion } from '@/api/generated';
import { getQuestionQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { vQuestionInput, vTopic } from '@/api/generated/valibot.gen';
import { showSubmittedPost } from '@/features/post/showSubmittedPost';
import { SimilarPosts } from '@/features/search/SimilarPosts';
import { FormLayout } from '@/forms/FormLayout';
import { useApiForm } from '@/forms/useApiForm';
import { usePreferences } from '@/session/preferences';

import { QuestionFields, type QuestionValues } from './QuestionFields';

export function AskScreen(): ReactNode {
  const { t } = useTranslation('question');
  const { topic, title = '' } = useLocalSearchParams();
  const city = usePreferences((state) => state.city);
  const defaultValues: QuestionValues = {
    title: String(title),
    body: '',
    topic: is(vTopic, topic) ? topic : '',
    city,
  };
  const { form, status } = useApiForm({
    draftName: 'question/new',
    defaultValues,
    volatileDefaults: ['title', 'topic', 'city'],
    schema: vQuestionInput,
    sendRequest: (body, headers) => createQuestion({ body, headers }),
    onSuccess: ({ data }) => {
      const queryKey = getQuestionQueryKey({ path: { id: data.id } });
      showSubmittedPost({ type: 'question', record: data, queryKey, isNew: true });
    },
  });
  return (
    <FormLayout title={t('form.askTitle')} submitLabel={t('form.post')} status={status}>
      <QuestionFields form={form} renderUnderTitle={(text) => <SimilarPosts title={text} />} />
    </FormLayout>
  );
}
