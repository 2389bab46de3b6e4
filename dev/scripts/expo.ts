import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { repositoryDirectory } from '../server/paths';

const PHONE_PORT = '8081';
const PREVIEW_PORT = '8082';

export function spawnExpo(
  workspace: string,
  expoArguments: string[],
  isInteractive = false,
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: path.join(repositoryDirectory, workspace),
    // Rambla uses no Expo account or hosted service.
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none', ...process.env },
    stdio: isInteractive ? 'inherit' : ['ignore', 'ignore', 'inherit'],
  });
}

/** Runs Expo for the phone and for the preview until either exits or this process is interrupted. */
export async function runExpo(): Promise<void> {
  console.log(`Preview: http://localhost:${PREVIEW_PORT} (test logins are in dev/README.md)`);
  const children = [
    spawnExpo('apps/mobile', ['start', '--dev-client', '--port', PHONE_PORT], true),
    spawnExpo('dev', ['start', '--web', '--port', PREVIEW_PORT]),
  ];
  const exits = children.map((child) => once(child, 'exit'));
  await Promise.race([...exits, once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  children.forEach((child) => child.kill());
  await Promise.all(exits);
}
