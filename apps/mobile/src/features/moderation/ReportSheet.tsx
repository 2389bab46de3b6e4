import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createReport, type ReportInput, type ReportReason } from '@/api/generated';
import { vReportInput } from '@/api/generated/valibot.gen';
import { closeSheet, showSheet } from '@/components/ActionSheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { ChoiceField } from '@/forms/ChoiceField';
import { SubmitButton } from '@/forms/SubmitButton';
import { TextField } from '@/forms/TextField';
import { useApiForm } from '@/forms/useApiForm';
import { getMaxLength } from '@/forms/validation';
import { requireMember } from '@/session/requireAccount';

import { useReasonOptions } from './reasons';

type ReportTarget = Pick<ReportInput, 'targetType' | 'targetId'>;

function ReportForm({ target }: { target: ReportTarget }): ReactNode {
  const { t } = useTranslation('moderation');
  const reasonOptions = useReasonOptions();
  const { form, status } = useApiForm({
    draftName: `report/${target.targetId}`,
    defaultValues: { reason: '' as ReportReason | '', note: '' },
    schema: vReportInput,
    buildInput: (values) => ({ ...target, ...values }),
    sendRequest: (body) => createReport({ body }),
    onSuccess() {
      closeSheet();
      showToast(t('report.sent'));
    },
  });
  return (
    <>
      <Text color="textMuted">{t('report.introduction')}</Text>
      <form.Field name="reason">
        {(field) => (
          <ChoiceField field={field} label={t('report.reason')} options={reasonOptions} />
        )}
      </form.Field>
      <form.Field name="note">
        {(field) => (
          <TextField
            field={field}
            label={t('report.note')}
            isOptional
            multiline
            style={{ minHeight: 88 }}
            maxLength={getMaxLength(vReportInput.entries.note)}
          />
        )}
      </form.Field>
      <SubmitButton status={status} label={t('report.submit')} />
    </>
  );
}

export function openReportSheet(title: string, target: ReportTarget): void {
  requireMember('report', () => showSheet({ title, content: <ReportForm target={target} /> }));
}
