import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { applyModerationAction, type ReportReason } from '@/api/generated';
import { vModerationActionInput } from '@/api/generated/valibot.gen';
import { closeSheet, showSheet } from '@/components/ActionSheet';
import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { ChoiceField } from '@/forms/ChoiceField';
import { SubmitButton } from '@/forms/SubmitButton';
import { TextField } from '@/forms/TextField';
import { useApiForm } from '@/forms/useApiForm';
import { getMaxLength } from '@/forms/validation';
import { i18n } from '@/i18n';

import { type Decision, isSanction } from './decisions';
import { useReasonOptions } from './reasons';

function DecisionForm({ action, targetId, suggestedReason }: Decision): ReactNode {
  const { t } = useTranslation('moderation');
  const reasonOptions = useReasonOptions();
  const { form, status } = useApiForm({
    draftName: `moderation/${action}/${targetId}`,
    defaultValues: {
      reasonCode: (suggestedReason ?? '') as ReportReason | '',
      reason: '',
      hidePosts: false,
    },
    schema: vModerationActionInput,
    buildInput: ({ reasonCode, reason, hidePosts }) => ({
      action,
      targetId,
      hidePosts,
      reason: reason.trim() || reasonCode,
    }),
    findErrors: ({ reasonCode, reason }) =>
      isSanction(action) && !reasonCode && !reason.trim()
        ? [{ field: 'reasonCode', code: 'required' }]
        : [],
    sendRequest: (body) => applyModerationAction({ body }),
    onSuccess({ data }) {
      closeSheet();
      showToast(data.changed ? t(`actions.${action}.done`) : t('decision.alreadyHandled'));
    },
  });
  return (
    <>
      <Text color="textMuted">{t(`actions.${action}.effect`)}</Text>
      {isSanction(action) && (
        <form.Field name="reasonCode">
          {(field) => (
            <ChoiceField field={field} label={t('decision.reason')} options={reasonOptions} />
          )}
        </form.Field>
      )}
      <form.Field name="reason">
        {(field) => (
          <TextField
            field={field}
            label={isSanction(action) ? t('decision.ownReason') : t('decision.reason')}
            isOptional
            maxLength={getMaxLength(vModerationActionInput.entries.reason)}
          />
        )}
      </form.Field>
      {action === 'ban' && (
        <Card>
          <form.Field name="hidePosts">
            {(field) => (
              <SwitchRow
                label={t('decision.hidePosts')}
                value={field.state.value}
                onChange={field.handleChange}
              />
            )}
          </form.Field>
        </Card>
      )}
      <SubmitButton
        status={status}
        label={t(`actions.${action}.label`)}
        variant={isSanction(action) ? 'danger' : 'primary'}
      />
    </>
  );
}

export function openDecisionSheet(decision: Decision): void {
  showSheet({
    title: i18n.t(`moderation:actions.${decision.action}.title`),
    content: <DecisionForm {...decision} />,
  });
}
