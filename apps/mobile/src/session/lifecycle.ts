import AsyncStorage from '@react-native-async-storage/async-storage';

import { type Session, signOut, type User } from '@/api/generated';
import { buildCacheKey, switchQueryCache } from '@/api/queryClient';
import { loadChecklist } from '@/features/checklist/store';
import { loadDrafts } from '@/forms/drafts';
import type { AppServices, TokenStore } from '@/services';

import { buildAccountKeyPrefix, listStorageKeys } from './accountStorage';
import { getSession, useSessionStore } from './store';

const USER_KEY = 'user';

async function activateSession(session: Session | null): Promise<void> {
  await Promise.all([loadDrafts(session), loadChecklist(session)]);
  useSessionStore.setState({ session });
  await switchQueryCache(session);
}

/** Restores the stored session without the network, so that an offline start stays signed in. */
export async function restoreSession(tokenStore: TokenStore): Promise<void> {
  const [token, userJson] = await Promise.all([
    tokenStore.loadToken(),
    AsyncStorage.getItem(USER_KEY),
  ]);
  // The iOS keychain survives a reinstall and AsyncStorage does not.
  if (token && !userJson) {
    await tokenStore.deleteToken();
  }
  await activateSession(token && userJson ? { token, user: JSON.parse(userJson) as User } : null);
}

export async function startSession(tokenStore: TokenStore, session: Session): Promise<void> {
  await tokenStore.saveToken(session.token);
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(session.user));
  await activateSession(session);
}

/** Stores a newer copy of the signed-in user. */
export async function updateSessionUser(user: User): Promise<void> {
  const session = getSession();
  if (session?.user.id === user.id) {
    useSessionStore.setState({ session: { ...session, user } });
    await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
  }
}

/** Signs out on this device. The account's cache is removed; its drafts stay stored. */
export async function endSession(tokenStore: TokenStore): Promise<void> {
  const cacheKey = buildCacheKey(getSession());
  await activateSession(null);
  await Promise.all([tokenStore.deleteToken(), AsyncStorage.multiRemove([USER_KEY, cacheKey])]);
}

/** Signs out at once, and revokes the token if the server can be reached. */
export async function revokeSession({ tokenStore, fileSharing }: AppServices): Promise<void> {
  signOut({ auth: getSession()?.token }).catch(() => undefined);
  await endSession(tokenStore);
  fileSharing.deleteSharedFiles();
}

/** Signs out and removes everything that this device stores for the account of `session`. */
export async function eraseSession(services: AppServices, session: Session): Promise<void> {
  await endSession(services.tokenStore);
  await AsyncStorage.multiRemove(await listStorageKeys(buildAccountKeyPrefix(session)));
  await services.photoFiles.deleteAccountFiles(session.user.id);
  services.fileSharing.deleteSharedFiles();
}
