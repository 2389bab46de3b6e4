import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/Button';
import { Column } from '@/components/Stack';
import { showToast } from '@/components/Toast';
import type { FormField } from '@/forms/FieldFrame';
import { TextField } from '@/forms/TextField';

interface CodeFieldProps {
  field: FormField<string>;
  requestNewCode(): Promise<unknown>;
}

/** The input for a mailed code, with a button that asks for another. */
export function CodeField({ field, requestNewCode }: CodeFieldProps): ReactNode {
  const { t } = useTranslation('auth');
  const { mutate, isPending } = useApiMutation({
    mutationFn: () => requestNewCode(),
    onSuccess: () => showToast(t('code.resent'), 'email-outline'),
    updatesCache: true,
  });
  return (
    <Column>
      <TextField
        field={field}
        label={t('fields.code')}
        hint={t('fields.codeHint')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <Button
        isCompact
        variant="link"
        icon="refresh"
        label={t('code.resend')}
        onPress={mutate}
        isLoading={isPending}
        alignSelf="flex-start"
      />
    </Column>
  );
}
