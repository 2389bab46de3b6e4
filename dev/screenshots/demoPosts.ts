import { runSql } from '../server/database';
import type { Scenario, ScenarioContext } from './scenario';

/** The column that identifies a post, by its table. A table's name is also its route's first segment. */
const textColumns = {
  classifieds: 'title',
  events: 'title',
  guides: 'title',
  listings: 'description',
  news: 'headline',
  providers: 'name',
  questions: 'title',
};

type PostTable = keyof typeof textColumns;

/** Returns the ID of the one post in `table` whose column in `textColumns` contains `text`. */
export async function findPostId(
  { server }: ScenarioContext,
  table: PostTable,
  text: string,
): Promise<string> {
  const column = textColumns[table];
  const rows = await runSql<{ id: string }>(
    server.databaseUrl,
    `SELECT id FROM ${table} WHERE strpos(${column}, $1) > 0`,
    [text],
  );
  if (!rows[0] || rows.length > 1) {
    throw new Error(`${table}.${column} contains "${text}" in ${rows.length} rows, expected 1`);
  }
  return rows[0].id;
}

/** Returns the `path` of a scenario that opens the post from `findPostId`, followed by `suffix`. */
export function buildPathFinder(table: PostTable, text: string, suffix = ''): Scenario['path'] {
  return async (context) => `/${table}/${await findPostId(context, table, text)}${suffix}`;
}
