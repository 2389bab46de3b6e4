import { getMe, type Session, signUp, updateMe, type UserPatch } from '@/api/generated';
import { type Client, createClient } from '@/api/generated/client';

import type { ApiServer } from './fixtures';

export const TEST_PASSWORD = 'rambla-demo';

export interface AccountDefinition extends UserPatch {
  email: string;
  displayName: string;
  role?: 'moderator';
  banned?: boolean;
}

export interface Account extends Session {
  /** Pass it as `client` to a generated API function to call as this account. */
  client: Client;
}

export function createApiClient(serverUrl: string, token?: string): Client {
  return createClient({
    baseURL: `${serverUrl}/v1`,
    auth: token,
    throwOnError: true,
    proxy: false,
  });
}

/** Signs up through the API. No route grants the first role, so a fixture sets the role and the ban. */
export async function createAccount(
  server: ApiServer,
  { email, role, banned, ...profile }: AccountDefinition,
): Promise<Account> {
  const { data: session } = await signUp({
    client: createApiClient(server.url),
    body: { email, password: TEST_PASSWORD },
  });
  const client = createApiClient(server.url, session.token);
  await updateMe({ client, body: profile });
  if (role || banned) {
    await server.fixtures.setUserAccess(session.user.id, {
      role: role ?? 'member',
      banned: banned ?? false,
    });
  }
  return { client, token: session.token, user: (await getMe({ client })).data };
}
