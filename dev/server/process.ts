import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import {
  createDatabaseIfMissing,
  databaseUrl,
  dropDatabase,
  replaceDatabaseName,
} from './database';
import { type ApiServer, createSqlFixtures } from './fixtures';
import { dataDirectory, repositoryDirectory } from './paths';

const binaryPath = path.join(
  dataDirectory,
  'bin',
  process.platform === 'win32' ? 'dev.exe' : 'dev',
);

export interface RunningServer extends ApiServer {
  databaseUrl: string;
}

interface ServerSettings {
  DATABASE_URL: string;
  PHOTO_DIRECTORY: string;
  LISTEN_ADDRESS: string;
}

/** Compiles the server's dev entry point. */
export function buildServer(): void {
  execFileSync('go', ['build', '-o', binaryPath, './dev'], {
    cwd: path.join(repositoryDirectory, 'apps/server'),
    stdio: 'inherit',
  });
}

/** Starts the compiled server and resolves once it has migrated the database and is listening. */
export async function startServer(
  settings: ServerSettings,
  onLogLine?: (line: string) => void,
): Promise<RunningServer> {
  const child = spawn(binaryPath, {
    env: { JWT_SECRET: 'development-only-secret-0123456789abcdef', ...process.env, ...settings },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const closed = once(child, 'close');
  const port = await new Promise<string>((resolve, reject) => {
    let lastLine = '';
    createInterface({ input: child.stderr }).on('line', (line) => {
      lastLine = line;
      onLogLine?.(line);
      const listeningPort = /listening address=\S*:(\d+)/.exec(line)?.[1];
      if (listeningPort) resolve(listeningPort);
    });
    closed.then(() => reject(new Error(`The server did not start: ${lastLine}`)), reject);
  });
  return {
    url: `http://127.0.0.1:${port}`,
    databaseUrl: settings.DATABASE_URL,
    fixtures: createSqlFixtures(settings.DATABASE_URL),
    async stop() {
      child.kill('SIGTERM');
      await closed;
    },
  };
}

/** Starts a server on a free port, with a database and a photo directory that `stop` removes. */
export async function startScratchServer(
  onLogLine?: (line: string) => void,
): Promise<RunningServer> {
  const scratchUrl = replaceDatabaseName(
    databaseUrl,
    `rambla_test_${randomUUID().replaceAll('-', '')}`,
  );
  await createDatabaseIfMissing(scratchUrl);
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'rambla-photos-'));
  async function removeData(): Promise<void> {
    await Promise.all([dropDatabase(scratchUrl), rm(photoDirectory, { recursive: true })]);
  }
  try {
    const server = await startServer(
      { DATABASE_URL: scratchUrl, PHOTO_DIRECTORY: photoDirectory, LISTEN_ADDRESS: '127.0.0.1:0' },
      onLogLine,
    );
    return { ...server, stop: () => server.stop().then(removeData) };
  } catch (error) {
    await removeData();
    throw error;
  }
}
