import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  type ClassifiedInput,
  createClassified,
  listClassifieds,
  listSavedIds,
  savePost,
  updateClassified,
} from '@/api/generated';

import type { Account } from '../dev/server/accounts';
import { standInCamera, standInGallery, standInPhotoFiles } from '../dev/services/photos';
import { fillField, launchApp, pressControl, setAirplaneMode } from './support/app';
import { createMember, executeSql } from './support/server';

const NEW_AD_PATH = '/classifieds/new';

let seller: Account;

beforeEach(async () => {
  seller = await createMember('Sofía');
});

async function createAd(fields: Partial<ClassifiedInput> = {}) {
  const { data } = await createClassified({
    client: seller.client,
    body: {
      title: 'Green sofa',
      category: 'furniture',
      condition: 'used',
      price: 9500,
      currency: 'UYU',
      city: 'montevideo',
      contactPhone: '099 123 456',
      ...fields,
    },
  });
  return data;
}

async function fetchNewestAd() {
  return (await listClassifieds({ client: seller.client })).data.items[0];
}

async function listUploadedKeys() {
  return (await executeSql('SELECT key FROM photos ORDER BY created_at')).map(({ key }) => key);
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

async function fillRequiredFields() {
  await fillField('Title', 'Green sofa');
  await pressControl('Furniture', 'radio');
  await fillField('Price', '9.500');
  await fillField('Phone or WhatsApp', '099 123 456');
}

async function publishAd() {
  await pressControl('Publish');
  await findButton('Mark as sold');
}

describe('ads', () => {
  test('acceptance check 10: a sold ad leaves the results and shows as sold in My posts', async () => {
    await createAd();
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
    const { id } = await createAd();
    await updateClassified({ client: seller.client, path: { id }, body: { status: 'sold' } });
    await launchApp({ path: `/classifieds/${id}`, account: seller });

    await pressControl('Relist');

    await findButton('Mark as sold');
    expect(await fetchNewestAd()).toMatchObject({ id });
  });

  test('a deleted ad leaves the list', async () => {
    await createAd();
    await launchApp({ path: '/classifieds', account: seller });
    await pressControl(/^Green sofa/);

    await pressControl('More options');
    await pressControl('Delete');
    await screen.findByText('Delete this ad?');
    await pressControl('Delete');

    expect(await screen.findByText('No ads here yet')).toBeVisible();
  });

  test('each day has one heading', async () => {
    const { id } = await createAd();
    await executeSql(
      `UPDATE classifieds SET created_at = now() - interval '30 days' WHERE id = $1`,
      [id],
    );
    await Promise.all([createAd(), createAd()]);

    await launchApp({ path: '/classifieds' });

    await screen.findByText('Earlier');
    expect(screen.getAllByText('Today')).toHaveLength(1);
  });

  test('a price filter applies within its currency', async () => {
    await createAd({ title: 'Lamp', price: 400 });
    await createAd({ title: 'Laptop', price: 400, currency: 'USD' });
    await createAd({ title: 'Car', price: 8900, currency: 'USD' });
    await launchApp({ path: '/classifieds' });

    await pressControl('Filters');
    await fillField('Maximum price', 'U$S 1.000');
    await screen.findByText('US$ 0–1,000, in US dollars');
    await pressControl('Show ads');

    expect(await findButton(/^Laptop/)).toBeVisible();
    expect(screen.queryByText(/^(Lamp|Car)$/)).toBeNull();
  });

  test('a search with no results offers to clear it', async () => {
    await createAd();
    await launchApp({ path: '/classifieds' });

    await fillField('Search ads', 'xylophone');
    await pressControl('Clear filters');

    expect(await findButton(/^Green sofa/)).toBeVisible();
  });

  test('a listed ad opens offline', async () => {
    await createAd();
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
    await fillRequiredFields();
    await fillField('Price', 'U$S 1.200,50');
    await screen.findByText('US$ 1,200.50, in US dollars');
    await publishAd();

    await pressControl('Edit');
    await fillField('Title', 'Leather sofa');
    await pressControl('Save changes');

    await screen.findByRole('heading', { name: 'Leather sofa' });
    expect(await fetchNewestAd()).toMatchObject({ price: 1200.5, currency: 'USD' });
  });

  test('an empty price is not published as free', async () => {
    await launchApp({ path: NEW_AD_PATH, account: seller });
    await fillRequiredFields();
    await fillField('Price', '');

    await pressControl('Publish');

    expect(await screen.findByText('Enter a price above zero, or choose Free.')).toBeVisible();
  });

  test('choosing Free discards a typed price', async () => {
    await launchApp({ path: NEW_AD_PATH, account: seller });
    await fillRequiredFields();

    await pressControl('Free', 'radio');
    await publishAd();

    expect(await fetchNewestAd()).toMatchObject({ price: null });
  });

  test('a phone that the server refuses is explained', async () => {
    await launchApp({ path: NEW_AD_PATH, account: seller });
    await fillRequiredFields();
    await fillField('Phone or WhatsApp', '099 12');

    await pressControl('Publish');

    expect(await screen.findByText(/^Check the digits/)).toBeVisible();
  });
});

describe('photos', () => {
  test('a camera photo can replace a gallery photo as the cover', async () => {
    await launchApp({ path: NEW_AD_PATH, account: seller });
    await fillRequiredFields();
    await pressControl('Gallery');
    await pressControl('Camera');
    await pressControl('Take photo');

    await pressControl(/^Photo 2/);
    await pressControl('Make it the cover');
    await publishAd();

    expect(await fetchNewestAd()).toMatchObject({
      photoKeys: (await listUploadedKeys()).reverse(),
    });
    await pressControl('Enlarge photo 1 of 2');
    expect(await screen.findByText('Photo 1 of 2')).toBeVisible();
  });

  test('a photo added offline is published after a restart', async () => {
    await launchApp({ path: NEW_AD_PATH, account: seller });
    setAirplaneMode(true);
    await pressControl('Gallery');
    await fillRequiredFields();

    setAirplaneMode(false);
    await launchApp({ path: NEW_AD_PATH });
    await publishAd();

    expect((await fetchNewestAd())?.photoKeys).toHaveLength(1);
  });

  test('a draft uploads its photo again after the server removed it', async () => {
    await launchApp({ path: NEW_AD_PATH, account: seller });
    await fillRequiredFields();
    await pressControl('Gallery');
    await findButton('Photo 1, Cover');
    await executeSql('DELETE FROM photos');

    await publishAd();

    expect((await fetchNewestAd())?.photoKeys).toHaveLength(1);
  });

  test('publishing removes the local copies', async () => {
    await launchApp({ path: NEW_AD_PATH, account: seller });
    await pressControl('Gallery');
    await fillRequiredFields();
    expect(await standInPhotoFiles.listIds(seller.user.id)).toHaveLength(1);

    await publishAd();

    await waitFor(async () => expect(await standInPhotoFiles.listIds(seller.user.id)).toEqual([]));
  });

  test('an expired session keeps the photos of the draft', async () => {
    await launchApp({ path: NEW_AD_PATH, account: seller });
    await fillRequiredFields();
    await pressControl('Gallery');
    await findButton('Photo 1, Cover');
    await executeSql('DELETE FROM sessions');

    await pressControl('Publish');

    await screen.findByLabelText('Password');
    expect(await standInPhotoFiles.listIds(seller.user.id)).toHaveLength(1);
  });

  test('a pick that Android interrupted reaches the form after the restart', async () => {
    const pendingUris = (await standInGallery.pickPhotos(1)) as string[];
    const gallery = {
      pickPhotos: jest.fn(() => new Promise<never>(() => undefined)),
      takePendingPhotos: async () => pendingUris,
    };
    await launchApp({ path: NEW_AD_PATH, account: seller, services: { gallery } });
    await pressControl('Gallery');
    await waitFor(() => expect(gallery.pickPhotos).toHaveBeenCalled());

    await launchApp({ path: NEW_AD_PATH, services: { gallery } });

    expect(await findButton('Photo 1, Cover')).toBeVisible();
  });

  test('unreadable files are dropped with a message', async () => {
    const gallery = { ...standInGallery, pickPhotos: async () => ['file:///a', 'file:///b'] };
    const photoFiles = {
      ...standInPhotoFiles,
      importPhoto: () => Promise.reject(new Error('undecodable')),
    };
    await launchApp({ path: NEW_AD_PATH, account: seller, services: { gallery, photoFiles } });

    await pressControl('Gallery');

    await screen.findByText(/couldn’t read that photo/);
    await waitFor(() => expect(screen.queryAllByLabelText(/^Photo \d/).length).toBe(0));
  });

  test('a denied camera permission offers Settings', async () => {
    const camera = { ...standInCamera, requestPermission: async () => false };
    await launchApp({ path: NEW_AD_PATH, account: seller, services: { camera } });

    await pressControl('Camera');
    await pressControl('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('saved', () => {
  test('a saved ad is listed in Saved', async () => {
    const { id } = await createAd();
    const buyer = await createMember('Tom');
    await launchApp({ path: `/classifieds/${id}`, account: buyer });

    await pressControl('Save');

    await waitFor(async () =>
      expect((await listSavedIds({ client: buyer.client })).data.ids).toEqual([id]),
    );
    await launchApp({ path: '/profile/saved' });
    expect(await findButton(/^Green sofa/)).toBeVisible();
  });

  test('unsaving removes the row from Saved', async () => {
    await savePost({ client: seller.client, path: { id: (await createAd()).id } });
    await launchApp({ path: '/profile/saved', account: seller });

    await pressControl('Remove from saved');

    expect(await screen.findByText('Nothing saved yet')).toBeVisible();
  });

  test('a refused save is undone and explained', async () => {
    await launchApp({ path: `/classifieds/${(await createAd()).id}`, account: seller });
    await findButton('Save');
    await executeSql(`DELETE FROM posts WHERE type = 'classified'`);

    await pressControl('Save');

    await screen.findByText('This isn’t available anymore.');
    expect(await findButton('Save')).toBeVisible();
  });
});
