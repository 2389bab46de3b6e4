import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { loadDemoContent } from '../demo';
import { createDatabaseIfMissing, databaseUrl, runSql } from '../server/database';
import { dataDirectory } from '../server/paths';
import { buildServer, type RunningServer, startServer } from '../server/process';
import { runExpo } from './expo';

const LOCAL_HOSTS = ['', 'localhost', '127.0.0.1', '[::1]'];

async function checkPrerequisites(): Promise<void> {
  if (spawnSync('go', ['version']).error) {
    throw new Error('Go is not on PATH. Install Go 1.26 or later, then run `npm run dev` again.');
  }
  await createDatabaseIfMissing(databaseUrl).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL to a role with CREATEDB.`,
    );
  });
}

/** The test logins have a published password, so only an empty local database gets them. */
async function loadDemoIfEmpty(server: RunningServer): Promise<void> {
  const users = await runSql(databaseUrl, 'SELECT 1 FROM users LIMIT 1');
  if (users.length === 0 && LOCAL_HOSTS.includes(new URL(databaseUrl).hostname)) {
    console.log('Loading the demo content…');
    await loadDemoContent(server);
  }
}

async function runDevelopmentServers(): Promise<void> {
  await checkPrerequisites();
  buildServer();
  const server = await startServer(
    {
      DATABASE_URL: databaseUrl,
      PHOTO_DIRECTORY: process.env.PHOTO_DIRECTORY ?? path.join(dataDirectory, 'photos'),
      LISTEN_ADDRESS: ':8080',
    },
    (line) => console.log(`[server] ${line}`),
  );
  try {
    await loadDemoIfEmpty(server);
    await runExpo();
  } finally {
    await server.stop();
  }
}

runDevelopmentServers().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
