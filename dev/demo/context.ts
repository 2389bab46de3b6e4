import { runSql } from '../server/database';
import type { RunningServer } from '../server/process';
import type { DemoAccounts } from './accounts';

export interface DemoContext {
  server: RunningServer;
  accounts: DemoAccounts;
}

/** Makes a post look `hoursAgo` hours old, in `posts` and in its typed `table`. The API cannot. */
export async function backdatePost(
  { server }: DemoContext,
  table: string,
  id: string,
  hoursAgo: number,
): Promise<void> {
  await runSql(
    server.databaseUrl,
    `WITH post AS (UPDATE posts SET created_at = now() - $2 * interval '1 hour' WHERE id = $1 RETURNING created_at)
     UPDATE ${table} SET created_at = post.created_at FROM post WHERE id = $1`,
    [id, hoursAgo],
  );
}
