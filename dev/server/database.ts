import { userInfo } from 'node:os';

import { Client, defaults, escapeIdentifier, type QueryResultRow } from 'pg';

export const databaseUrl = process.env.DATABASE_URL || 'postgres://localhost/rambla_dev';

// pg reads the default role from $USER, which a container may not set. psql and pgx ask the system.
defaults.user = userInfo().username;

export function replaceDatabaseName(url: string, databaseName: string): string {
  const parsedUrl = new URL(url);
  parsedUrl.pathname = `/${databaseName}`;
  return parsedUrl.toString();
}

export async function runSql<Row extends QueryResultRow>(
  url: string,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({ connectionString: url });
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

function getDatabaseName(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(url, 'postgres');
  const name = getDatabaseName(url);
  const matches = await runSql(maintenanceUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (matches.length === 0) {
    await runSql(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

export async function dropDatabase(url: string): Promise<void> {
  await runSql(
    replaceDatabaseName(url, 'postgres'),
    `DROP DATABASE ${escapeIdentifier(getDatabaseName(url))}`,
  );
}
