import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Account } from '../dev/server/accounts';
import { standInCamera, standInGallery, standInPhotoFiles } from '../dev/services/photos';
import { findButton, launchApp, pressControl, setAirplaneMode } from './support/app';
import { fillAdForm, NEW_AD_PATH, submitAdForm } from './support/forms';
import { fetchNewestAd, postAd, uploadBlankPhoto } from './support/posts';
import { createMember, executeSql } from './support/server';

let seller: Account;

beforeEach(async () => {
  seller = await createMember('Sofía');
});

async function listUploadedKeys() {
  return (await executeSql('SELECT key FROM photos ORDER BY created_at')).map(({ key }) => key);
}

test('a camera photo can replace a gallery photo as the cover', async () => {
  await launchApp({ path: NEW_AD_PATH, account: seller });
  await fillAdForm();
  await pressControl('Gallery');
  await pressControl('Camera');
  await pressControl('Take photo');

  await pressControl(/^Photo 2/);
  await pressControl('Make it the cover');
  await submitAdForm();

  expect(await fetchNewestAd(seller)).toMatchObject({
    photoKeys: (await listUploadedKeys()).reverse(),
  });
});

test('a photo of an ad opens in the viewer', async () => {
  const photoKeys = [await uploadBlankPhoto(seller), await uploadBlankPhoto(seller)];
  const { id } = await postAd(seller, { photoKeys });
  await launchApp({ path: `/classifieds/${id}` });

  await pressControl('Enlarge photo 1 of 2');

  expect(await screen.findByText('Photo 1 of 2')).toBeVisible();
});

test('a photo added offline is published after a restart', async () => {
  await launchApp({ path: NEW_AD_PATH, account: seller });
  setAirplaneMode(true);
  await pressControl('Gallery');
  await fillAdForm();

  setAirplaneMode(false);
  await launchApp({ path: NEW_AD_PATH });
  await submitAdForm();

  expect((await fetchNewestAd(seller))?.photoKeys).toHaveLength(1);
});

test('a draft uploads its photo again after the server removed it', async () => {
  await launchApp({ path: NEW_AD_PATH, account: seller });
  await fillAdForm();
  await pressControl('Gallery');
  await findButton('Photo 1, Cover');
  await executeSql('DELETE FROM photos');

  await submitAdForm();

  expect((await fetchNewestAd(seller))?.photoKeys).toHaveLength(1);
});

test('publishing removes the local copies', async () => {
  await launchApp({ path: NEW_AD_PATH, account: seller });
  await pressControl('Gallery');
  await fillAdForm();
  expect(await standInPhotoFiles.listIds(seller.user.id)).toHaveLength(1);

  await submitAdForm();

  await waitFor(async () => expect(await standInPhotoFiles.listIds(seller.user.id)).toEqual([]));
});

test('an expired session keeps the photos of the draft', async () => {
  await launchApp({ path: NEW_AD_PATH, account: seller });
  await fillAdForm();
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
