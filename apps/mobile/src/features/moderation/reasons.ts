import { useTranslation } from 'react-i18next';

import type { ReportReason } from '@/api/generated';
import { vReportReason } from '@/api/generated/valibot.gen';
import type { Option } from '@/components/Chip';

export function useReasonOptions(): Option<ReportReason>[] {
  const { t } = useTranslation();
  return vReportReason.options.map((value) => ({ value, label: t(`reportReasons.${value}`) }));
}

/** A moderator's reason is either a report reason code or their own text. */
export function useReasonText(reason: string | undefined): string | undefined {
  return useReasonOptions().find((option) => option.value === reason)?.label ?? reason;
}
