import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Question, updateQuestion } from '@/api/generated';
import { vQuestionPatch } from '@/api/generated/valibot.gen';
import { navigateBack } from '@/components/navigation';
import { OwnPostLoader } from '@/features/post/OwnPostLoader';
import { FormLayout } from '@/forms/FormLayout';
import { useApiForm } from '@/forms/useApiForm';

import { useQuestion } from './queries';
import { QuestionFields, type QuestionValues } from './QuestionFields';
import { storeQuestion } from './threadCache';

function EditQuestionForm({ question }: { question: Question }): ReactNode {
  const { t } = useTranslation(['question', 'common']);
  const { id, title, body, topic, city } = question;
  const defaultValues: QuestionValues = { title, body, topic, city };
  const { form, status } = useApiForm({
    draftName: `question/${id}`,
    defaultValues,
    schema: vQuestionPatch,
    sendRequest: (patch) => updateQuestion({ path: { id }, body: patch }),
    onSuccess: ({ data }) => {
      storeQuestion(data);
      navigateBack();
    },
  });
  return (
    <FormLayout
      title={t('form.editTitle')}
      submitLabel={t('common:actions.saveChanges')}
      status={status}
    >
      <QuestionFields form={form} />
    </FormLayout>
  );
}

export function EditQuestionScreen(): ReactNode {
  const { t } = useTranslation('question');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OwnPostLoader title={t('form.editTitle')} query={useQuestion(id)}>
      {(question) => <EditQuestionForm question={question} />}
    </OwnPostLoader>
  );
}
