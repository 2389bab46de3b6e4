import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useReasonText } from '@/features/moderation/reasons';

/** `reason` is a post's `hiddenReason`: a report reason code, a moderator's text, or absent. */
export function HiddenBanner({ reason }: { reason: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const reasonText = useReasonText(reason);
  if (reason === undefined) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon="eye-off-outline"
      message={t('hidden.message', { reason: reasonText })}
    />
  );
}
