import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isPhoneInOtherZone } from '@/format/uruguayTime';
import type { Form } from '@/forms/useApiForm';

import { DateTimeField } from './DateTimeField';
import type { EventFormValues } from './formValues';
import { moveEndTime, moveStart } from './schedule';

export function ScheduleFields({ form }: { form: Form<EventFormValues> }): ReactNode {
  const { t } = useTranslation('event');
  return (
    <>
      <form.Field name="startAt">
        {(field) => (
          <DateTimeField
            field={field}
            label={t('form.starts')}
            pickerTitles={{ date: t('form.startDate'), time: t('form.startTime') }}
            onPick={(start) => {
              const { startAt, endAt } = moveStart(form.state.values, start);
              form.setFieldValue('endAt', endAt);
              field.handleChange(startAt);
            }}
          />
        )}
      </form.Field>
      <form.Field name="endAt">
        {(field) => (
          <DateTimeField
            field={field}
            label={t('form.ends')}
            hint={isPhoneInOtherZone(field.state.value) ? t('form.zoneHint') : undefined}
            pickerTitles={{ date: t('form.endDate'), time: t('form.endTime') }}
            onPick={(end, mode) =>
              field.handleChange(
                mode === 'time' ? moveEndTime(form.state.values, end).endAt : end.toISOString(),
              )
            }
          />
        )}
      </form.Field>
    </>
  );
}
