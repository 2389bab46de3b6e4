import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createEvent, type Event, updateEvent } from '@/api/generated';
import { getEventQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { vEventInput } from '@/api/generated/valibot.gen';
import { showToast } from '@/components/Toast';
import { AddressField } from '@/features/geocoding/AddressField';
import { ImageField } from '@/features/photo/PhotoField';
import { useSendWithPhotos } from '@/features/photo/useSendWithPhotos';
import { useCityOptions } from '@/features/post/options';
import { showSubmittedPost } from '@/features/post/showSubmittedPost';
import { FormLayout } from '@/forms/FormLayout';
import { PickerField } from '@/forms/PickerField';
import { TextField } from '@/forms/TextField';
import { useApiForm } from '@/forms/useApiForm';
import { getMaxLength } from '@/forms/validation';
import { usePreferences } from '@/session/preferences';

import { buildEventInput, buildEventValues, findEventErrors } from './formValues';
import { ScheduleFields } from './ScheduleFields';

const fieldSchemas = vEventInput.entries;

/** Creates an event, or edits `event`. */
export function EventForm({ event }: { event?: Event }): ReactNode {
  const { t } = useTranslation(['event', 'common']);
  const selectedCity = usePreferences((state) => state.city);
  const cityOptions = useCityOptions();
  const sendWithPhotos = useSendWithPhotos();
  const { form, status } = useApiForm({
    draftName: `event/${event?.id ?? 'new'}`,
    defaultValues: buildEventValues(event, selectedCity),
    volatileDefaults: event ? [] : ['startAt', 'endAt', 'city'],
    schema: vEventInput,
    buildInput: buildEventInput,
    findErrors: findEventErrors,
    sendRequest: (input, headers) =>
      sendWithPhotos(input, (body) =>
        event ? updateEvent({ path: { id: event.id }, body }) : createEvent({ body, headers }),
      ),
    onSuccess: ({ data }) => {
      const queryKey = getEventQueryKey({ path: { id: data.id } });
      showSubmittedPost({ type: 'event', record: data, queryKey, isNew: !event });
      if (!event) showToast(t('form.published'));
    },
  });

  return (
    <FormLayout
      title={event ? t('form.editTitle') : t('form.newTitle')}
      status={status}
      submitLabel={event ? t('common:actions.saveChanges') : t('form.publish')}
    >
      <form.Field name="title">
        {(field) => (
          <TextField
            field={field}
            label={t('form.title')}
            placeholder={t('form.titlePlaceholder')}
            maxLength={getMaxLength(fieldSchemas.title)}
          />
        )}
      </form.Field>
      <ScheduleFields form={form} />
      <form.Field name="venue">
        {(field) => (
          <TextField
            field={field}
            label={t('form.venue')}
            placeholder={t('form.venuePlaceholder')}
            autoCapitalize="words"
            maxLength={getMaxLength(fieldSchemas.venue)}
          />
        )}
      </form.Field>
      <form.Field name="city">
        {(cityField) => (
          <>
            <PickerField field={cityField} label={t('form.city')} options={cityOptions} />
            <form.Field name="address">
              {(field) => (
                <AddressField
                  field={field}
                  label={t('form.address')}
                  hint={t('form.addressHint')}
                  city={cityField.state.value}
                  maxLength={getMaxLength(fieldSchemas.address)}
                  onMatch={(match) => cityField.handleChange(match.city)}
                />
              )}
            </form.Field>
          </>
        )}
      </form.Field>
      <form.Field name="description">
        {(field) => (
          <TextField
            field={field}
            multiline
            isOptional
            label={t('form.description')}
            placeholder={t('form.descriptionPlaceholder')}
            maxLength={getMaxLength(fieldSchemas.description)}
          />
        )}
      </form.Field>
      <form.Field name="imageKey">
        {(field) => <ImageField field={field} label={t('form.image')} isOptional />}
      </form.Field>
    </FormLayout>
  );
}
