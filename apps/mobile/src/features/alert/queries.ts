import { type Alert, deleteAlert, listAlerts } from '@/api/generated';
import { listAlertsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { type ApiMutation, useApiMutation } from '@/api/useApiMutation';
import { type PagedQuery, usePagedQuery } from '@/api/usePagedQuery';
import { showToast } from '@/components/Toast';
import { i18n } from '@/i18n';
import { useIsSignedIn } from '@/session/store';

export function useAlerts(): PagedQuery<Alert> {
  return usePagedQuery({
    queryKey: listAlertsQueryKey(),
    fetchPage: (_, signal) => listAlerts({ signal }),
    enabled: useIsSignedIn(),
  });
}

export function refetchAlerts(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: listAlertsQueryKey() });
}

export function useAlertRemoval(): ApiMutation<string> {
  return useApiMutation({
    mutationFn: (id: string) => deleteAlert({ path: { id } }),
    onSuccess: () => showToast(i18n.t('alert:removed'), 'bell-off-outline'),
    onSettled: refetchAlerts,
    updatesCache: true,
  });
}
