import { getMe, type Session, signUp, updateMe, type UserPatch } from '@/api/generated';
import { type Client, createClient } from '@/api/generated/client';

import { runSql } from './database';
import type { RunningServer } from './process';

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

/** Signs up through the API. No route grants the first role, so the role and the ban are set in SQL. */
export async function createAccount(
  server: RunningServer,
  { email, role, banned, ...profile }: AccountDefinition,
): Promise<Account> {
  const { data: session } = await signUp({
    client: createApiClient(server.url),
    body: { email, password: TEST_PASSWORD },
  });
  const client = createApiClient(server.url, session.token);
  await updateMe({ client, body: profile });
  if (role || banned) {
    await runSql(server.databaseUrl, 'UPDATE users SET role = $2, banned = $3 WHERE id = $1', [
      session.user.id,
      role ?? 'member',
      banned ?? false,
    ]);
  }
  return { client, token: session.token, user: (await getMe({ client })).data };
}
