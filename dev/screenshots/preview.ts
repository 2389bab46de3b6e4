import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import express from 'express';
import { type Browser, chromium } from 'playwright-core';
import which from 'which';

import { spawnExpo } from '../scripts/expo';
import { dataDirectory } from '../server/paths';

const previewDirectory = path.join(dataDirectory, 'preview');

/** Bundles the dev entry point in development mode, where React reports its warnings. */
export async function buildPreview(): Promise<void> {
  const child = spawnExpo('dev', [
    'export',
    '--platform',
    'web',
    '--dev',
    '--no-minify',
    '--output-dir',
    previewDirectory,
  ]);
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`expo export exited with code ${exitCode}`);
  }
}

export async function servePreview(): Promise<{ url: string; stop(): void }> {
  const server = express()
    .get('/blank', (_, response) => response.send(''))
    .use(express.static(previewDirectory, { dotfiles: 'allow', maxAge: '1h' }))
    .use((_, response) => response.sendFile('index.html', { root: previewDirectory }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close(),
  };
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--disable-gpu'],
  });
}
