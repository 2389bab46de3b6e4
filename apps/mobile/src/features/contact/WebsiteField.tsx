import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/forms/FieldFrame';
import { TextField } from '@/forms/TextField';

export function WebsiteField(props: FieldProps<string>): ReactNode {
  const { t } = useTranslation('contact');
  return (
    <TextField
      {...props}
      placeholder={t('websitePlaceholder')}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
