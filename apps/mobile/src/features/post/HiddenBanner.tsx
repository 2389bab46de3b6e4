import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

/** `reason` is a post's `hiddenReason`: a report reason code, a moderator's text, or absent. */
export function HiddenBanner({ reason }: { reason: string | undefined }): ReactNode {
  const { t } = useTranslation();
  if (reason === undefined) {
    return null;
  }
  const labelsByCode = new Map(Object.entries(t('reportReasons', { returnObjects: true })));
  return (
    <Banner
      tone="danger"
      icon="eye-off-outline"
      message={t('hidden.message', { reason: labelsByCode.get(reason) ?? reason })}
    />
  );
}
