import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Session } from '@/api/generated';
import { buildAccountKeyPrefix, listStorageKeys } from '@/session/accountStorage';
import { getSession } from '@/session/store';

/** Part of the key. A change to a form's value types needs a new version and a migration. */
const DRAFT_FORMAT_VERSION = 1;

/** A copy of the stored drafts, so that a form has its draft on its first render. */
let draftsByKey = new Map<string, string | null>();

function buildDraftKeyPrefix(session: Session | null): string {
  return `${buildAccountKeyPrefix(session)}drafts/${DRAFT_FORMAT_VERSION}/`;
}

export async function loadDrafts(session: Session | null): Promise<void> {
  draftsByKey = new Map(
    await AsyncStorage.multiGet(await listStorageKeys(buildDraftKeyPrefix(session))),
  );
}

/** Whether any draft of the current account contains `id`. */
export function isMentionedInDrafts(id: string): boolean {
  return [...draftsByKey.values()].some((json) => json?.includes(id));
}

export interface Draft<Values> {
  read(): Partial<Values> | undefined;
  write(values: Partial<Values>): Promise<void>;
  remove(): Promise<void>;
}

/** Opens a draft of the current account. It stays bound to that account after a sign-out. */
export function openDraft<Values>(name: string): Draft<Values> {
  const key = buildDraftKeyPrefix(getSession()) + name;
  return {
    read() {
      const json = draftsByKey.get(key);
      return json ? (JSON.parse(json) as Partial<Values>) : undefined;
    },
    write(values) {
      const json = JSON.stringify(values);
      draftsByKey.set(key, json);
      return AsyncStorage.setItem(key, json);
    },
    remove() {
      draftsByKey.delete(key);
      return AsyncStorage.removeItem(key);
    },
  };
}
