import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createListing, type Listing, updateListing } from '@/api/generated';
import { getListingQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { vListingInput } from '@/api/generated/valibot.gen';
import { Button } from '@/components/Button';
import { showToast } from '@/components/Toast';
import { ContactFields } from '@/features/contact/ContactFields';
import { PhotoField } from '@/features/photo/PhotoField';
import { useSendWithPhotos } from '@/features/photo/useSendWithPhotos';
import { showSubmittedPost } from '@/features/post/showSubmittedPost';
import { FormLayout } from '@/forms/FormLayout';
import { useApiForm } from '@/forms/useApiForm';
import { usePreferences } from '@/session/preferences';

import { ConditionFields } from './ConditionFields';
import { FactFields } from './FactFields';
import {
  buildListingInput,
  createListingValues,
  findListingErrors,
  type ListingValues,
} from './formValues';
import { LocationFields } from './LocationFields';
import { OfferFields } from './OfferFields';

const MAX_PHOTO_COUNT = vListingInput.entries.photoKeys.wrapped.pipe[1].requirement;

/** Creates a listing, or edits `listing`. */
export function ListingForm({ listing }: { listing?: Listing }): ReactNode {
  const { t } = useTranslation(['listing', 'common']);
  const city = usePreferences((state) => state.city);
  const sendWithPhotos = useSendWithPhotos();
  const isUnpublished = !listing || listing.status === 'draft';
  const { form, status } = useApiForm({
    draftName: `listing/${listing?.id ?? 'new'}`,
    defaultValues: createListingValues(listing, city),
    schema: vListingInput,
    buildInput: buildListingInput,
    findErrors: findListingErrors,
    sendRequest: (input, headers) =>
      sendWithPhotos(input, (body) =>
        listing
          ? updateListing({ path: { id: listing.id }, body })
          : createListing({ body, headers }),
      ),
    onSuccess: ({ data: saved }) => {
      const queryKey = getListingQueryKey({ path: { id: saved.id } });
      showSubmittedPost({ type: 'listing', record: saved, queryKey, isNew: !listing });
      if (isUnpublished) {
        showToast(saved.status === 'draft' ? t('form.draftSaved') : t('form.published'), 'check');
      }
    },
  });
  const isDraftChosen = useStore(form.store, (state) => state.values.status === 'draft');

  function submitWithStatus(newStatus: ListingValues['status']): void {
    if (status.isSubmitting) return;
    form.setFieldValue('status', newStatus, { dontRunListeners: true });
    status.submit();
  }

  return (
    <FormLayout
      title={listing ? t('form.editTitle') : t('form.createTitle')}
      status={{
        ...status,
        submit: () => submitWithStatus(isUnpublished ? 'active' : null),
        isSubmitting: status.isSubmitting && !isDraftChosen,
      }}
      submitLabel={isUnpublished ? t('form.publish') : t('common:actions.saveChanges')}
      secondaryAction={
        isUnpublished && (
          <Button
            variant="secondary"
            label={t('form.saveDraft')}
            isLoading={status.isSubmitting && isDraftChosen}
            onPress={() => submitWithStatus('draft')}
          />
        )
      }
    >
      <form.Field name="photoKeys">
        {(field) => (
          <PhotoField field={field} label={t('fields.photos')} maxCount={MAX_PHOTO_COUNT} />
        )}
      </form.Field>
      <OfferFields form={form} />
      <LocationFields form={form} />
      <FactFields form={form} />
      <ConditionFields form={form} />
      <ContactFields form={form} />
    </FormLayout>
  );
}
