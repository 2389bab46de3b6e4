import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Session } from '@/api/generated';

/** The prefix of every AsyncStorage key that belongs to an account, or to the visitor. */
export function buildAccountKeyPrefix(session: Session | null): string {
  return `account/${session?.user.id ?? 'visitor'}/`;
}

export async function listStorageKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
