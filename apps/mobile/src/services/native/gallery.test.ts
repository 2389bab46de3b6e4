import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { nativeGallery } from './gallery';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const assets = [{ uri: 'file:///a.heic', width: 4032, height: 3024 }];

test('a pick is limited to the free slots', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  expect(await nativeGallery.pickPhotos(3)).toEqual(['file:///a.heic']);
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ selectionLimit: 3 }),
  );
});

test('a cancelled pick has no photos', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeGallery.pickPhotos(3)).toEqual([]);
});

test('a permission error is reported as a denial', async () => {
  const error = Object.assign(new Error('rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  jest.mocked(launchImageLibraryAsync).mockRejectedValue(error);

  expect(await nativeGallery.pickPhotos(3)).toBe('denied');
});

test.each([
  [{ canceled: false as const, assets }, ['file:///a.heic']],
  [{ code: 'ERR_FAILED', message: 'failed' }, []],
  [null, []],
])('the pending result %j gives %j', async (result, expectedUris) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);

  expect(await nativeGallery.takePendingPhotos()).toEqual(expectedUris);
});
