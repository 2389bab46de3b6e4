import type { User } from '@/api/generated';

import { runSql } from './database';

/** The writes that demo content and tests need and that no API route offers. */
export interface Fixtures {
  setUserAccess(id: string, access: Pick<User, 'role' | 'banned'>): Promise<unknown>;
  /** Makes a post look `hoursAgo` hours old. `table` is the table of its type. */
  backdatePost(table: string, id: string, hoursAgo: number): Promise<unknown>;
  closeQuestion(id: string): Promise<unknown>;
}

/** The Go server or the stand-in server. */
export interface ApiServer {
  /** The origin, without `/v1`. */
  url: string;
  fixtures: Fixtures;
  stop(): Promise<void>;
}

export function createSqlFixtures(databaseUrl: string): Fixtures {
  return {
    setUserAccess: (id, { role, banned }) =>
      runSql(databaseUrl, 'UPDATE users SET role = $2, banned = $3 WHERE id = $1', [
        id,
        role,
        banned,
      ]),
    backdatePost(table, id, hoursAgo) {
      const columns = table === 'listings' ? ['created_at', 'published_at'] : ['created_at'];
      const assignments = columns.map((column) => `${column} = post.created_at`).join(', ');
      return runSql(
        databaseUrl,
        `WITH post AS (UPDATE posts SET created_at = now() - $2 * interval '1 hour' WHERE id = $1 RETURNING created_at)
         UPDATE ${table} SET ${assignments} FROM post WHERE id = $1`,
        [id, hoursAgo],
      );
    },
    closeQuestion: (id) =>
      runSql(databaseUrl, 'UPDATE questions SET is_closed = true WHERE id = $1', [id]),
  };
}
