import { isValid } from 'date-fns/isValid';
import { type ReactNode, useState } from 'react';

import { closeSheet, showSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { Input } from '@/components/Input';
import { convertToInstant, convertToUruguayTime } from '@/format/uruguayTime';
import { i18n } from '@/i18n';
import type { DateTimePicker, DateTimeRequest } from '@/services/dateTimePicker';

const inputFormats = { date: 'YYYY-MM-DD', time: 'HH:MM' };

function TextPicker({ mode, value, onConfirm }: DateTimeRequest): ReactNode {
  const initialTime = convertToUruguayTime(value);
  const [text, setText] = useState(initialTime[mode]);
  const typedValue = convertToInstant({ ...initialTime, [mode]: text });
  return (
    <>
      <Input
        label={inputFormats[mode]}
        placeholder={inputFormats[mode]}
        value={text}
        onChangeText={setText}
        isInvalid={!isValid(typedValue)}
      />
      <Button
        label={i18n.t('actions.done')}
        disabled={!isValid(typedValue)}
        onPress={() => {
          closeSheet();
          onConfirm(typedValue);
        }}
      />
    </>
  );
}

/** A text input in place of the native pickers, which a browser does not have. */
export const standInDateTimePicker: DateTimePicker = {
  openPicker: (request) =>
    showSheet({ title: request.title, content: <TextPicker {...request} /> }),
};
