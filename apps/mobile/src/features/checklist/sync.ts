import { queryOptions, useQuery } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';

import { getChecklistProgress, updateChecklistProgress } from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import { getSession, useIsSignedIn } from '@/session/store';

import { buildChecklistKey, updateChecklist, useChecklistStore } from './store';

/** Sends `changes`, if there are any, and returns the account's completed steps. */
async function sendChanges(changes: Record<string, boolean>): Promise<string[]> {
  const stepIds = Object.keys(changes);
  const body = {
    completedStepIds: stepIds.filter((id) => changes[id]),
    reopenedStepIds: stepIds.filter((id) => !changes[id]),
  };
  const response = stepIds.length > 0 ? updateChecklistProgress({ body }) : getChecklistProgress();
  return (await response).data.completedStepIds;
}

function belongsToSignedInAccount(storageKey: string): boolean {
  return getSession() !== null && storageKey === buildChecklistKey(getSession());
}

/** Sends one request at a time, so that quick changes to one step reach the server in order. */
async function syncProgress(): Promise<null> {
  const { storageKey, pendingChanges: sentChanges } = useChecklistStore.getState();
  if (!belongsToSignedInAccount(storageKey)) return null;
  const syncedStepIds = await sendChanges(sentChanges);
  const state = useChecklistStore.getState();
  if (state.storageKey !== storageKey) return null;
  const laterChanges = Object.entries(state.pendingChanges).filter(
    ([id, isCompleted]) => sentChanges[id] !== isCompleted,
  );
  void updateChecklist({ syncedStepIds, pendingChanges: Object.fromEntries(laterChanges) });
  return laterChanges.length > 0 ? syncProgress() : null;
}

/** As a query, the sync runs again when the connection or the app's focus returns. */
const syncOptions = queryOptions({
  queryKey: [{ _id: 'checklistSync' }],
  queryFn: syncProgress,
  staleTime: 0,
  meta: { persistence: 'none' },
});

export function useChecklistSync(): void {
  const isSignedIn = useIsSignedIn();
  useQuery({ ...syncOptions, enabled: isSignedIn, notifyOnChangeProps: [] });
}

/** Takes effect on the device at once, offline and signed out too. */
export function setStepCompleted(stepId: string, isCompleted: boolean): void {
  void selectionAsync();
  const { pendingChanges } = useChecklistStore.getState();
  void updateChecklist({ pendingChanges: { ...pendingChanges, [stepId]: isCompleted } });
  void queryClient.invalidateQueries({ queryKey: syncOptions.queryKey }, { cancelRefetch: false });
}
