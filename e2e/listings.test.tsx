import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getListing, listListings, updateListing } from '@/api/generated';

import type { Account } from '../dev/server/accounts';
import { fillField, findButton, launchApp, pressControl, setAirplaneMode } from './support/app';
import { postRental } from './support/posts';
import { createMember } from './support/server';

let owner: Account;

beforeEach(async () => {
  owner = await createMember('Ana');
});

async function expectListedPrices(expectedPrices: string[]) {
  await waitFor(() => {
    const prices = screen.queryAllByText(/^(US\$|\$U) [\d,]+$/);
    expect(prices.map((price) => price.children[0])).toEqual(expectedPrices);
  });
}

async function filterThreeRentalsByPrice() {
  await postRental(owner, { price: 700 });
  await postRental(owner, { price: 1200 });
  await postRental(owner, { price: 30_000, currency: 'UYU' });
  await launchApp({ path: '/listings' });
  await expectListedPrices(['$U 30,000', 'US$ 1,200', 'US$ 700']);
  await pressControl('Filters');
  await fillField('Minimum price', '500');
  await fillField('Maximum price', '1,000');
  await pressControl('Show 1 home');
}

test('acceptance check 4: a published rental is in Rentals, on the map and in My posts', async () => {
  await launchApp({ path: '/listings', account: owner });
  await screen.findByText('No homes here yet');
  await pressControl('List a home');
  for (const name of [/^Photo 1/, /^Photo 2/]) {
    await pressControl('Gallery');
    await screen.findByRole('button', { name });
  }
  await fillField('Monthly rent', '900');
  await fillField('Address', 'Av. Brasil 2800');
  await screen.findByText(/Found in Pocitos/);
  await fillField(/^Phone/, '099 123 456');
  await pressControl('Publish');
  await screen.findByText('1 / 2');

  await pressControl('Back');
  await findButton('Apartment in Pocitos, US$ 900 a month');
  await pressControl('Map');
  await screen.findByLabelText('US$ 900');
  act(() => router.push('/profile/posts'));
  expect(await screen.findByText('Apartment in Pocitos')).toBeOnTheScreen();
});

test('acceptance check 5: a USD 500–1,000 filter leaves only the USD 700 rental', async () => {
  await filterThreeRentalsByPrice();
  await expectListedPrices(['US$ 700']);
});

test('the count in the other currency switches to that currency', async () => {
  await filterThreeRentalsByPrice();
  await pressControl('1 more in $U');
  await expectListedPrices(['$U 30,000']);
});

test('a price sort keeps to one currency', async () => {
  await postRental(owner, { price: 700 });
  await postRental(owner, { price: 1200 });
  await postRental(owner, { price: 800, currency: 'UYU' });
  await launchApp({ path: '/listings' });
  await pressControl('Sort by: Newest');
  await pressControl('Lowest price');
  await expectListedPrices(['US$ 700', 'US$ 1,200']);
});

test('the distance sort puts the nearest rental first', async () => {
  await postRental(owner, { price: 700 });
  await postRental(owner, { price: 1200, lng: -56.06 });
  await launchApp({ path: '/listings' });
  await pressControl('Sort by: Newest');
  await pressControl('Nearest');
  await expectListedPrices(['US$ 700', 'US$ 1,200']);
});

test('the map uses the filters of the list', async () => {
  await postRental(owner, { price: 700, bedrooms: 1 });
  await postRental(owner, { price: 1200, bedrooms: 5, lat: -34.88, lng: -56.19 });
  await launchApp({ path: '/listings' });
  await pressControl('Bedrooms');
  await pressControl('4+ bed');
  await pressControl('Map');
  await screen.findByLabelText('US$ 1,200');
  expect(screen.queryByLabelText('US$ 700')).toBeNull();
});

test('an edit of the description leaves the price unchanged', async () => {
  const { id } = await postRental(owner, { price: 1200.5, commonExpenses: 30_000 });
  await launchApp({ path: `/listings/${id}`, account: owner });
  await pressControl('Edit');
  await fillField('Description', 'Sunny');
  await pressControl('Save changes');
  await screen.findByText('About this place');
  const { data } = await getListing({ client: owner.client, path: { id } });
  expect(data).toMatchObject({ description: 'Sunny', price: 1200.5, commonExpenses: 30_000 });
});

test('an empty form can be saved as a draft after publishing it was refused', async () => {
  await launchApp({ path: '/listings/new', account: owner });
  await pressControl('Publish');
  await screen.findByText('Add at least one photo to publish.');
  await pressControl('Save draft');
  expect(await screen.findByText('This is a draft. Only you can see it.')).toBeOnTheScreen();
});

test('the owner publishes a saved draft', async () => {
  const { id } = await postRental(owner, { status: 'draft' });
  await launchApp({ path: `/listings/${id}`, account: owner });
  await pressControl('Finish and publish');
  await pressControl('Publish');
  await findButton('Mark as rented');
  expect((await listListings({ client: owner.client })).data.items).toMatchObject([{ id }]);
});

test('the owner marks a listing rented', async () => {
  const { id } = await postRental(owner);
  await launchApp({ path: `/listings/${id}`, account: owner });
  await pressControl('Mark as rented');
  expect(await screen.findByText('This home has been rented.')).toBeOnTheScreen();
});

test('the owner relists a rented listing', async () => {
  const { id } = await postRental(owner);
  await updateListing({ client: owner.client, path: { id }, body: { status: 'rented_sold' } });
  await launchApp({ path: `/listings/${id}`, account: owner });
  await pressControl('Relist');
  expect(await findButton('Mark as rented')).toBeOnTheScreen();
});

test('a deleted listing leaves the list', async () => {
  await postRental(owner);
  await launchApp({ path: '/listings', account: owner });
  await pressControl(/^Apartment in Pocitos/);
  await pressControl('More options');
  await pressControl('Delete');
  await screen.findByText('Delete this listing?');
  await pressControl('Delete');
  expect(await screen.findByText('No homes here yet')).toBeOnTheScreen();
});

test('a listed rental opens offline and offers to load its contact details', async () => {
  await postRental(owner);
  await launchApp({ path: '/listings' });
  await expectListedPrices(['US$ 900']);
  setAirplaneMode(true);
  await pressControl(/^Apartment in Pocitos/);
  expect(await findButton('Load contact details')).toBeOnTheScreen();
});
