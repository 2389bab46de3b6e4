import { screen } from '@testing-library/react-native';

import { updateClassified } from '@/api/generated';

import type { Account } from '../dev/server/accounts';
import { fillField, findButton, launchApp, pressControl, setAirplaneMode } from './support/app';
import { fillAdForm, NEW_AD_PATH, submitAdForm } from './support/forms';
import { fetchNewestAd, postAd } from './support/posts';
import { createMember, executeSql } from './support/server';

let seller: Account;

beforeEach(async () => {
  seller = await createMember('Sofía');
});

describe('ads', () => {
  test('acceptance check 10: a sold ad leaves the results and shows as sold in My posts', async () => {
    await postAd(seller);
    await launchApp({ path: '/classifieds', account: seller });
    await pressControl(/^Green sofa/);

    await pressControl('Mark as sold');
    await findButton('Relist');
    await pressControl('Back');

    expect(await screen.findByText('No ads here yet')).toBeVisible();
    await pressControl('Profile');
    await pressControl(/^My posts/);
    expect(await findButton(/^Green sofa, Ad, Sold/)).toBeVisible();
  });

  test('a relisted ad returns to the results', async () => {
    const { id } = await postAd(seller);
    await updateClassified({ client: seller.client, path: { id }, body: { status: 'sold' } });
    await launchApp({ path: `/classifieds/${id}`, account: seller });

    await pressControl('Relist');

    await findButton('Mark as sold');
    expect(await fetchNewestAd(seller)).toMatchObject({ id });
  });

  test('a deleted ad leaves the list', async () => {
    await postAd(seller);
    await launchApp({ path: '/classifieds', account: seller });
    await pressControl(/^Green sofa/);

    await pressControl('More options');
    await pressControl('Delete');
    await screen.findByText('Delete this ad?');
    await pressControl('Delete');

    expect(await screen.findByText('No ads here yet')).toBeVisible();
  });

  test('each day has one heading', async () => {
    const { id } = await postAd(seller);
    await executeSql(
      `UPDATE classifieds SET created_at = now() - interval '30 days' WHERE id = $1`,
      [id],
    );
    await Promise.all([postAd(seller), postAd(seller)]);

    await launchApp({ path: '/classifieds' });

    await screen.findByText('Earlier');
    expect(screen.getAllByText('Today')).toHaveLength(1);
  });

  test('a price filter applies within its currency', async () => {
    await postAd(seller, { title: 'Lamp', price: 400 });
    await postAd(seller, { title: 'Laptop', price: 400, currency: 'USD' });
    await postAd(seller, { title: 'Car', price: 8900, currency: 'USD' });
    await launchApp({ path: '/classifieds' });

    await pressControl('Filters');
    await fillField('Maximum price', 'U$S 1.000');
    await screen.findByText('US$ 0–1,000, in US dollars');
    await pressControl('Show ads');

    expect(await findButton(/^Laptop/)).toBeVisible();
    expect(screen.queryByText(/^(Lamp|Car)$/)).toBeNull();
  });

  test('a search with no results offers to clear it', async () => {
    await postAd(seller);
    await launchApp({ path: '/classifieds' });

    await fillField('Search ads', 'xylophone');
    await pressControl('Clear filters');

    expect(await findButton(/^Green sofa/)).toBeVisible();
  });

  test('a listed ad opens offline', async () => {
    await postAd(seller);
    await launchApp({ path: '/classifieds' });
    await findButton(/^Green sofa/);
    setAirplaneMode(true);

    await pressControl(/^Green sofa/);

    await screen.findByText('The contact details haven’t loaded yet.');
    expect(screen.getByRole('heading', { name: 'Green sofa' })).toBeVisible();
  });
});

describe('form', () => {
  test('a price typed with its currency and separators is unchanged by an edit', async () => {
    await launchApp({ path: NEW_AD_PATH, account: seller });
    await fillAdForm();
    await fillField('Price', 'U$S 1.200,50');
    await screen.findByText('US$ 1,200.50, in US dollars');
    await submitAdForm();

    await pressControl('Edit');
    await fillField('Title', 'Leather sofa');
    await pressControl('Save changes');

    await screen.findByRole('heading', { name: 'Leather sofa' });
    expect(await fetchNewestAd(seller)).toMatchObject({ price: 1200.5, currency: 'USD' });
  });

  test('an empty price is not published as free', async () => {
    await launchApp({ path: NEW_AD_PATH, account: seller });
    await fillAdForm();
    await fillField('Price', '');

    await pressControl('Publish');

    expect(await screen.findByText('Enter a price above zero, or choose Free.')).toBeVisible();
  });

  test('choosing Free discards a typed price', async () => {
    await launchApp({ path: NEW_AD_PATH, account: seller });
    await fillAdForm();

    await pressControl('Free', 'radio');
    await submitAdForm();

    expect(await fetchNewestAd(seller)).toMatchObject({ price: null });
  });

  test('a phone that the server refuses is explained', async () => {
    await launchApp({ path: NEW_AD_PATH, account: seller });
    await fillAdForm();
    await fillField('Phone or WhatsApp', '099 12');

    await pressControl('Publish');

    expect(await screen.findByText(/^Check the digits/)).toBeVisible();
  });
});
