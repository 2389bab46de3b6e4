import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createReview, type Provider, updateReview } from '@/api/generated';
import { vReviewInput } from '@/api/generated/valibot.gen';
import { navigateBack } from '@/components/navigation';
import { RecordLoader } from '@/components/RecordLoader';
import { showToast } from '@/components/Toast';
import { FormLayout } from '@/forms/FormLayout';
import { TextField } from '@/forms/TextField';
import { useApiForm } from '@/forms/useApiForm';
import { getMaxLength } from '@/forms/validation';

import { ProviderHeading } from './ProviderHeading';
import { StarsField } from './StarsField';
import { useProvider } from './useProvider';

function ReviewForm({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation(['provider', 'common']);
  const review = provider.ownReview;
  const { form, status } = useApiForm({
    draftName: `review/${review?.id ?? provider.id}`,
    defaultValues: { stars: review?.stars ?? null, text: review?.text ?? '' },
    schema: vReviewInput,
    sendRequest: async (body, headers) => {
      await (review
        ? updateReview({ path: { id: review.id }, body })
        : createReview({ path: { id: provider.id }, body, headers }));
    },
    onSuccess: () => {
      showToast(t('review.saved'));
      navigateBack();
    },
  });
  return (
    <FormLayout
      title={review ? t('review.edit') : t('review.write')}
      status={status}
      submitLabel={review ? t('common:actions.saveChanges') : t('review.post')}
    >
      <ProviderHeading provider={provider} />
      <form.Field name="stars">
        {(field) => <StarsField field={field} label={t('review.stars')} />}
      </form.Field>
      <form.Field name="text">
        {(field) => (
          <TextField
            field={field}
            multiline
            isOptional
            label={t('review.text')}
            placeholder={t('review.textPlaceholder')}
            hint={t('review.textHint')}
            maxLength={getMaxLength(vReviewInput.entries.text)}
          />
        )}
      </form.Field>
    </FormLayout>
  );
}

/** Writes the viewer's review of a provider, or edits it if there is one. */
export function ReviewScreen(): ReactNode {
  const { t } = useTranslation('provider');
  const query = useProvider(useLocalSearchParams<{ id: string }>().id);
  return (
    <RecordLoader title={t('review.write')} query={query} skeletonShape="form">
      {(provider) => <ReviewForm key={provider.ownReview?.id} provider={provider} />}
    </RecordLoader>
  );
}
