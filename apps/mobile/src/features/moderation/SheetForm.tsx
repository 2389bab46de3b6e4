import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ErrorText } from '@/forms/FieldFrame';
import type { FormStatus } from '@/forms/useApiForm';

interface SheetFormProps {
  status: FormStatus;
  submitLabel: string;
  children: ReactNode;
}

export function SheetForm({ status, submitLabel, children }: SheetFormProps): ReactNode {
  return (
    <>
      {children}
      {status.errorMessage ? <ErrorText message={status.errorMessage} /> : null}
      <Button label={submitLabel} onPress={status.submit} isLoading={status.isSubmitting} />
    </>
  );
}
