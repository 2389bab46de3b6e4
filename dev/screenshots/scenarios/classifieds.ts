import { buildPathFinder } from '../demoPosts';
import { presetStorageItem, pressButtons } from '../interactions';
import type { Scenario } from '../scenario';

const newAd = { path: '/classifieds/new', account: 'member' } as const;

export const scenarios: Scenario[] = [
  { name: 'list', path: '/classifieds', account: 'member' },
  {
    name: 'filters',
    path: '/classifieds',
    async interact(page) {
      await pressButtons(page, 'Filters');
      await page.getByLabel('Maximum price').fill('10 mil');
    },
  },
  {
    name: 'no-results',
    path: '/classifieds',
    interact: (page) => page.getByLabel('Search ads').fill('xylophone'),
  },
  { name: 'detail', path: buildPathFinder('classifieds', 'Three-seat sofa'), account: 'member' },
  { name: 'three-contacts', path: buildPathFinder('classifieds', 'City bike with lock') },
  { name: 'no-photo', path: buildPathFinder('classifieds', 'Transformer, 220 V to 110 V') },
  {
    name: 'viewer',
    path: buildPathFinder('classifieds', 'Three-seat sofa'),
    interact: (page) => pressButtons(page, 'Enlarge photo 1 of 2', 'Next photo'),
  },
  { name: 'own', path: buildPathFinder('classifieds', 'Oil heater, 1500 W'), account: 'member' },
  { name: 'sold', path: buildPathFinder('classifieds', 'Pine bookcase, three shelves') },
  { name: 'new', ...newAd },
  {
    name: 'edit',
    path: buildPathFinder('classifieds', 'Oil heater, 1500 W', '/edit'),
    account: 'member',
  },
  {
    name: 'form-errors',
    ...newAd,
    async interact(page) {
      await page.getByLabel('Title').fill('Desk lamp');
      await page.getByRole('radio', { name: 'Home' }).click();
      await page.getByLabel('Price', { exact: true }).fill('1.20.5');
      await pressButtons(page, 'Publish');
    },
  },
  {
    name: 'upload-failed',
    ...newAd,
    async interact(page) {
      await Promise.all([page.waitForResponse('**/v1/photos'), pressButtons(page, 'Gallery')]);
      await page.route('**/v1/photos', (route) => route.fulfill({ status: 429 }));
      await pressButtons(page, 'Gallery');
      await page.getByText('Not sent').waitFor();
      await page.route('**/v1/photos', () => undefined);
      await pressButtons(page, 'Gallery');
    },
  },
  {
    name: 'photo-menu',
    ...newAd,
    interact: (page) => pressButtons(page, 'Gallery', 'Camera', 'Take photo', /^Photo 2/),
  },
  { name: 'camera', ...newAd, interact: (page) => pressButtons(page, 'Camera') },
  {
    name: 'camera-denied',
    ...newAd,
    prepare: (page) => presetStorageItem(page, 'dev/cameraPermission', 'denied'),
    interact: (page) => pressButtons(page, 'Camera'),
  },
];
