import type { Page } from 'playwright-core';

import { buildPathFinder } from '../demoPosts';
import { denyLocation, pressButtons } from '../interactions';
import type { Scenario } from '../scenario';

async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}

async function filterByPrice(page: Page, minPrice: string, maxPrice: string): Promise<void> {
  await pressButtons(page, 'Filters');
  await page.getByRole('radio', { name: 'For rent' }).click();
  await page.getByLabel('Minimum price').fill(minPrice);
  await page.getByLabel('Maximum price').fill(maxPrice);
  await pressButtons(page, /^Show /);
}

async function fillForm(page: Page): Promise<void> {
  await pressButtons(page, 'Gallery');
  await page.getByLabel('Monthly rent').fill('900');
  await page.getByLabel('Address', { exact: true }).fill('Av. Brasil 2800');
  await page.getByText(/Found in Pocitos/).waitFor();
}

const list = { path: '/listings' };
const rental = { path: buildPathFinder('listings', 'Bright seventh floor') };
const form = { path: '/listings/new', account: 'member' } as const;

export const scenarios: Scenario[] = [
  { name: 'list', ...list },
  { name: 'filtered', ...list, interact: (page) => filterByPrice(page, '500', '1000') },
  { name: 'no-results', ...list, interact: (page) => filterByPrice(page, '10', '20') },
  { name: 'filters', ...list, interact: (page) => pressButtons(page, 'Filters') },
  {
    name: 'filters-neighborhood',
    ...list,
    interact: async (page) => {
      await pressButtons(page, 'Filters');
      await page.getByLabel('Neighborhood').fill('Pun');
      await page.getByRole('button', { name: 'Punta Gorda' }).waitFor();
      await scrollToText(page, 'City');
    },
  },
  { name: 'nearest', ...list, interact: (page) => pressButtons(page, /^Sort by/, 'Nearest') },
  {
    name: 'location-denied',
    ...list,
    prepare: denyLocation,
    interact: (page) => pressButtons(page, /^Sort by/, 'Nearest'),
  },
  { name: 'map', ...list, interact: (page) => pressButtons(page, 'Map', '$U 52,000') },
  { name: 'detail', ...rental },
  { name: 'detail-end', ...rental, interact: (page) => scrollToText(page, 'Listed by') },
  { name: 'guarantees', ...rental, interact: (page) => pressButtons(page, /^Guarantees/) },
  { name: 'detail-pesos', path: buildPathFinder('listings', 'A estrenar') },
  { name: 'detail-land', path: buildPathFinder('listings', 'Terreno alto') },
  { name: 'owner', path: buildPathFinder('listings', 'A quiet room'), account: 'member' },
  { name: 'rented', path: buildPathFinder('listings', 'The smaller room') },
  { name: 'draft', path: buildPathFinder('listings', 'The front room'), account: 'member' },
  { name: 'new', ...form },
  { name: 'new-errors', ...form, interact: (page) => pressButtons(page, 'Publish') },
  {
    name: 'new-address',
    ...form,
    interact: async (page) => {
      await fillForm(page);
      await scrollToText(page, 'Location');
    },
  },
  { name: 'new-facts', ...form, interact: (page) => scrollToText(page, 'The property') },
  { name: 'new-conditions', ...form, interact: (page) => scrollToText(page, 'Conditions') },
  { name: 'edit', path: buildPathFinder('listings', 'A quiet room', '/edit'), account: 'member' },
];
