import type { ReactNode } from 'react';

import { Column, Row } from '@/components/Stack';
import { convertToInstant, convertToUruguayTime } from '@/format/uruguayTime';
import { FieldButton } from '@/forms/FieldButton';
import { FieldFrame, type FieldProps, getFieldError } from '@/forms/FieldFrame';
import { useLanguage } from '@/i18n/useLanguage';
import { useServices } from '@/services';
import type { DateTimeRequest } from '@/services/dateTimePicker';

import { formatEventDate } from './scheduleText';

type PickerMode = DateTimeRequest['mode'];

interface DateTimeFieldProps extends FieldProps<string> {
  pickerTitles: Record<PickerMode, string>;
  onPick(value: Date, mode: PickerMode): void;
}

/** An ISO 8601 instant, shown and picked as a date and a time in Uruguay. */
export function DateTimeField({ pickerTitles, onPick, ...props }: DateTimeFieldProps): ReactNode {
  const language = useLanguage();
  const { dateTimePicker } = useServices();
  const { value } = props.field.state;
  const uruguayTime = convertToUruguayTime(value);
  const isInvalid = Boolean(getFieldError(props.field));

  function openPicker(mode: PickerMode): void {
    dateTimePicker.openPicker({
      mode,
      title: pickerTitles[mode],
      value: new Date(value),
      onConfirm: (pickedValue) => {
        const pickedPart = convertToUruguayTime(pickedValue)[mode];
        onPick(convertToInstant({ ...uruguayTime, [mode]: pickedPart }), mode);
      },
    });
  }

  return (
    <FieldFrame {...props}>
      <Row gap={8} flexWrap="wrap">
        <Column flexGrow={1}>
          <FieldButton
            label={pickerTitles.date}
            text={formatEventDate(value, 'EEE d MMM yyyy', language)}
            icon="calendar-blank-outline"
            isInvalid={isInvalid}
            onPress={() => openPicker('date')}
          />
        </Column>
        <Column minWidth="35%">
          <FieldButton
            label={pickerTitles.time}
            text={uruguayTime.time}
            icon="clock-outline"
            isInvalid={isInvalid}
            onPress={() => openPicker('time')}
          />
        </Column>
      </Row>
    </FieldFrame>
  );
}
