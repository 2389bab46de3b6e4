import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/forms/FieldFrame';
import { TextField } from '@/forms/TextField';

import { formatPhone, isMobilePhone, parseUruguayanPhone } from './phone';

export function PhoneField({ hint, ...props }: FieldProps<string>): ReactNode {
  const { t } = useTranslation('contact');
  const phone = parseUruguayanPhone(props.field.state.value);
  const parsedHint =
    phone &&
    t(isMobilePhone(phone) ? 'parsedMobile' : 'parsedLandline', { phone: formatPhone(phone) });
  return (
    <TextField
      {...props}
      hint={parsedHint ?? hint ?? t('phoneHint')}
      placeholder="099 123 456"
      inputMode="tel"
      autoComplete="tel"
    />
  );
}
