import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '@/components/Badge';

const stylesByStatus = {
  answered: { tone: 'success', icon: 'check' },
  closed: { tone: 'news', icon: 'lock-outline' },
  draft: { tone: 'guide', icon: 'pencil-outline' },
  pending: { tone: 'guide', icon: 'clock-outline' },
  rented_sold: { tone: 'news', icon: 'check' },
  sold: { tone: 'news', icon: 'check' },
  cancelled: { tone: 'danger', icon: 'close' },
  hidden: { tone: 'danger', icon: 'eye-off-outline' },
} as const;

function isLabelledStatus(status: string): status is keyof typeof stylesByStatus {
  return status in stylesByStatus;
}

/** The badge for a status of any post type. The ordinary ones, such as active and open, have none. */
export function useStatusBadge(status: string): BadgeProps | undefined {
  const { t } = useTranslation('saved');
  return isLabelledStatus(status)
    ? { ...stylesByStatus[status], label: t(`statuses.${status}`) }
    : undefined;
}
