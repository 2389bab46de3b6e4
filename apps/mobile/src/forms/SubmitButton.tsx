import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/Button';
import { Column } from '@/components/Stack';

import { ErrorText } from './FieldFrame';
import type { FormStatus } from './useApiForm';

type SubmitButtonProps = Pick<ButtonProps, 'label' | 'variant'> & { status: FormStatus };

/** Ends a short form. Its fields are in view, so it omits the message that points to them. */
export function SubmitButton({ status, ...props }: SubmitButtonProps): ReactNode {
  const { t } = useTranslation();
  const { errorMessage } = status;
  return (
    <Column gap={8}>
      {errorMessage && errorMessage !== t('errors.invalid_input') ? (
        <ErrorText message={errorMessage} />
      ) : null}
      <Button {...props} onPress={status.submit} isLoading={status.isSubmitting} />
    </Column>
  );
}
