import { randomUUID } from 'node:crypto';

import { type AccountDefinition, createAccount } from '../../dev/server/accounts';
import { runSql } from '../../dev/server/database';
import { type RunningServer, startScratchServer } from '../../dev/server/process';

/** The real server of the running test, on its own empty database. */
export let server: RunningServer;
/** What that server has logged, including the mail that the stand-in mailer received. */
export let serverLog: string[];

export async function startTestServer() {
  serverLog = [];
  server = await startScratchServer((line) => serverLog.push(line));
}

export function createMember(displayName: string, definition: Partial<AccountDefinition> = {}) {
  return createAccount(server, {
    email: `${randomUUID()}@example.com`,
    displayName,
    ...definition,
  });
}

export function createModerator(displayName: string) {
  return createMember(displayName, { role: 'moderator' });
}

/** Sets up a state that the API cannot produce. */
export function executeSql(sql: string, values?: unknown[]) {
  return runSql(server.databaseUrl, sql, values);
}
