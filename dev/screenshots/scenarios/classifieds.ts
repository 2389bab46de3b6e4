import type { Page } from 'playwright-core';

import type { DemoContext } from '../../demo/context';
import { runSql } from '../../server/database';
import type { Scenario } from '../scenario';

function findAdPath(title: string, suffix = ''): (context: DemoContext) => Promise<string> {
  return async ({ server }) => {
    const [ad] = await runSql<{ id: string }>(
      server.databaseUrl,
      'SELECT id FROM classifieds WHERE title = $1',
      [title],
    );
    return `/classifieds/${ad?.id}${suffix}`;
  };
}

function pressButtons(...names: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const name of names) {
      await page.getByRole('button', { name, exact: true }).click();
    }
  };
}

const newAd = { path: '/classifieds/new', account: 'member' } as const;

export const scenarios: Scenario[] = [
  { name: 'list', path: '/classifieds', account: 'member' },
  {
    name: 'filters',
    path: '/classifieds',
    async interact(page) {
      await pressButtons('Filters')(page);
      await page.getByLabel('Maximum price').fill('10 mil');
    },
  },
  {
    name: 'no-results',
    path: '/classifieds',
    interact: (page) => page.getByLabel('Search ads').fill('xylophone'),
  },
  { name: 'detail', path: findAdPath('Three-seat sofa'), account: 'member' },
  { name: 'three-contacts', path: findAdPath('City bike with lock') },
  { name: 'no-photo', path: findAdPath('Transformer, 220 V to 110 V') },
  {
    name: 'viewer',
    path: findAdPath('Three-seat sofa'),
    interact: pressButtons('Enlarge photo 1 of 2'),
  },
  { name: 'own', path: findAdPath('Oil heater, 1500 W'), account: 'member' },
  { name: 'sold', path: findAdPath('Pine bookcase, three shelves') },
  { name: 'new', ...newAd },
  { name: 'edit', path: findAdPath('Oil heater, 1500 W', '/edit'), account: 'member' },
  {
    name: 'form-errors',
    ...newAd,
    async interact(page) {
      await page.getByLabel('Price', { exact: true }).fill('1.20.5');
      await pressButtons('Publish')(page);
      await page.getByText(/Add a phone or an email/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'upload-failed',
    ...newAd,
    async interact(page) {
      await Promise.all([page.waitForResponse('**/v1/photos'), pressButtons('Gallery')(page)]);
      await page.route('**/v1/photos', (route) => route.fulfill({ status: 429 }));
      await pressButtons('Gallery')(page);
      await page.getByText('Not sent').waitFor();
      await page.route('**/v1/photos', () => undefined);
      await pressButtons('Gallery')(page);
    },
  },
  {
    name: 'photo-menu',
    ...newAd,
    interact: pressButtons('Gallery', 'Camera', 'Take photo', /^Photo 2/),
  },
  { name: 'camera', ...newAd, interact: pressButtons('Camera') },
  {
    name: 'camera-denied',
    ...newAd,
    prepare: (page) => page.addInitScript("localStorage.setItem('dev/cameraPermission', 'denied')"),
    interact: pressButtons('Camera'),
  },
];
