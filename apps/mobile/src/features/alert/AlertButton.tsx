import { evaluate as isDeepEqual } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createAlert, type ListingFilters } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { IconLabel } from '@/components/IconLabel';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { normalizeInput } from '@/forms/normalization';
import { requireAccount } from '@/session/requireAccount';
import { sizes } from '@/theme/tokens';

import { refetchAlerts, useAlertRemoval, useAlerts } from './queries';

/** Turns the alert for the list's current filters on or off. */
export function AlertButton({ filters }: { filters: ListingFilters }): ReactNode {
  const { t } = useTranslation('alert');
  const alert = useAlerts().data?.find((candidate) =>
    isDeepEqual(candidate.filters, normalizeInput(filters)),
  );
  const removal = useAlertRemoval();
  const creation = useApiMutation({
    mutationFn: () => createAlert({ body: { filters } }),
    onSuccess: () => showToast(t('created'), 'bell-check-outline'),
    onSettled: refetchAlerts,
    updatesCache: true,
  });
  const label = alert ? t('isOn') : t('create');
  return (
    <Touchable
      label={label}
      aria-selected={Boolean(alert)}
      disabled={creation.isPending || removal.isPending}
      onPress={() => (alert ? removal.mutate(alert.id) : requireAccount('alert', creation.mutate))}
      minHeight={sizes.minTouchTarget}
      justifyContent="center"
    >
      <IconLabel
        icon={alert ? 'bell-check' : 'bell-plus-outline'}
        label={label}
        color={alert ? 'listingText' : 'text'}
      />
    </Touchable>
  );
}
