import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { closeSheet, showSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { URUGUAY_TIME_ZONE } from '@/format/uruguayTime';
import { useLanguage } from '@/i18n/useLanguage';
import { useColors, useThemeName } from '@/theme/useColors';

import type { DateTimePicker, DateTimeRequest } from '../dateTimePicker';

/** Both locales have the 24-hour clock that the rest of the app shows. */
const iosLocales = { en: 'en-GB', es: 'es-ES' };

function IosPicker({ mode, value: initialValue, onConfirm }: DateTimeRequest): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const themeName = useThemeName();
  const [value, setValue] = useState(initialValue);
  return (
    <>
      <NativePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={value}
        onValueChange={(_, date) => setValue(date)}
        timeZoneName={URUGUAY_TIME_ZONE}
        locale={iosLocales[language]}
        themeVariant={themeName}
        accentColor={colors.questionText}
        style={{ alignSelf: 'center' }}
      />
      <Button
        label={t('actions.done')}
        onPress={() => {
          closeSheet();
          onConfirm(value);
        }}
      />
    </>
  );
}

/** A dialog on Android, and a calendar or a wheel in a sheet on iOS. */
export const nativeDateTimePicker: DateTimePicker = {
  openPicker(request) {
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode: request.mode,
        value: request.value,
        is24Hour: true,
        timeZoneName: URUGUAY_TIME_ZONE,
        onValueChange: (_, date) => request.onConfirm(date),
      });
    } else {
      showSheet({ title: request.title, content: <IosPicker {...request} /> });
    }
  },
};
