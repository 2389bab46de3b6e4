import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { Session } from '@/api/generated';
import { buildAccountKeyPrefix } from '@/session/accountStorage';

import type { ChecklistAnswers } from './rules';

/** Part of the key. A change to `StoredChecklist` needs a new version and a migration. */
const STORAGE_FORMAT_VERSION = 1;

interface StoredChecklist {
  /** The completed steps in the server's last response. */
  syncedStepIds: string[];
  /** Whether each step is completed, for the changes that the server has not confirmed. */
  pendingChanges: Record<string, boolean>;
  answers: ChecklistAnswers;
}

const emptyChecklist: StoredChecklist = { syncedStepIds: [], pendingChanges: {}, answers: {} };

export function buildChecklistKey(session: Session | null): string {
  return `${buildAccountKeyPrefix(session)}checklist/${STORAGE_FORMAT_VERSION}`;
}

/** The checklist of the current account or of the visitor. Change it with `updateChecklist`. */
export const useChecklistStore = create<StoredChecklist & { storageKey: string }>(() => ({
  ...emptyChecklist,
  storageKey: buildChecklistKey(null),
}));

export function isStepCompleted(checklist: StoredChecklist, stepId: string): boolean {
  return checklist.pendingChanges[stepId] ?? checklist.syncedStepIds.includes(stepId);
}

export function useCompletedCount(steps: { id: string }[]): number {
  return useChecklistStore((state) => steps.filter(({ id }) => isStepCompleted(state, id)).length);
}

export function updateChecklist(changes: Partial<StoredChecklist>): Promise<void> {
  useChecklistStore.setState(changes);
  const { storageKey, ...checklist } = useChecklistStore.getState();
  return AsyncStorage.setItem(storageKey, JSON.stringify(checklist));
}

async function readChecklist(session: Session | null): Promise<StoredChecklist | undefined> {
  const json = await AsyncStorage.getItem(buildChecklistKey(session));
  return json ? (JSON.parse(json) as StoredChecklist) : undefined;
}

/** Only completions are merged: a step that the visitor reopened stays completed in the account. */
function mergeChecklists(account: StoredChecklist, visitor: StoredChecklist): StoredChecklist {
  const completions = Object.entries(visitor.pendingChanges).filter(
    ([, isCompleted]) => isCompleted,
  );
  return {
    syncedStepIds: account.syncedStepIds,
    pendingChanges: { ...account.pendingChanges, ...Object.fromEntries(completions) },
    answers: { ...account.answers, ...visitor.answers },
  };
}

/** Loads the checklist of `session`. An account takes over what was entered while signed out. */
export async function loadChecklist(session: Session | null): Promise<void> {
  const storageKey = buildChecklistKey(session);
  let checklist = (await readChecklist(session)) ?? emptyChecklist;
  const visitorChecklist = session && (await readChecklist(null));
  if (visitorChecklist) {
    checklist = mergeChecklists(checklist, visitorChecklist);
    await AsyncStorage.setItem(storageKey, JSON.stringify(checklist));
    await AsyncStorage.removeItem(buildChecklistKey(null));
  }
  useChecklistStore.setState({ ...checklist, storageKey });
}
