import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Answer, updateAnswer } from '@/api/generated';
import { getAnswerOptions } from '@/api/generated/@tanstack/react-query.gen';
import { vAnswerInput } from '@/api/generated/valibot.gen';
import { navigateBack } from '@/components/navigation';
import { OwnPostLoader } from '@/features/post/OwnPostLoader';
import { FormLayout } from '@/forms/FormLayout';
import { TextField } from '@/forms/TextField';
import { useApiForm } from '@/forms/useApiForm';
import { getMaxLength } from '@/forms/validation';

import { storeAnswer } from './threadCache';

function EditAnswerForm({ answer }: { answer: Answer }): ReactNode {
  const { t } = useTranslation(['question', 'common']);
  const { form, status } = useApiForm({
    draftName: `answer/${answer.id}`,
    defaultValues: { body: answer.body },
    schema: vAnswerInput,
    sendRequest: (body) => updateAnswer({ path: { id: answer.id }, body }),
    onSuccess: ({ data }) => {
      storeAnswer(data, { isNew: false });
      navigateBack();
    },
  });
  return (
    <FormLayout
      title={t('answer.editTitle')}
      submitLabel={t('common:actions.saveChanges')}
      status={status}
    >
      <form.Field name="body">
        {(field) => (
          <TextField
            field={field}
            label={t('composer.label')}
            hint={t('form.publicHint')}
            maxLength={getMaxLength(vAnswerInput.entries.body)}
            multiline
            autoFocus
            style={{ minHeight: 200 }}
          />
        )}
      </form.Field>
    </FormLayout>
  );
}

export function EditAnswerScreen(): ReactNode {
  const { t } = useTranslation('question');
  const { id } = useLocalSearchParams<{ id: string }>();
  // The form reads its values once, so it must not start from the copy cached by an earlier edit.
  const query = useQuery({
    ...getAnswerOptions({ path: { id } }),
    gcTime: 0,
    meta: { persistence: 'none' },
  });
  return (
    <OwnPostLoader title={t('answer.editTitle')} query={query}>
      {(answer) => <EditAnswerForm answer={answer} />}
    </OwnPostLoader>
  );
}
