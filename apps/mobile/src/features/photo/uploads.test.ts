import { QueryClient } from '@tanstack/react-query';
import { AxiosError, type AxiosProgressEvent, type AxiosResponse } from 'axios';

import { type Session, uploadPhoto } from '@/api/generated';
import type { PhotoFiles } from '@/services/photos';
import { useSessionStore } from '@/session/store';

import { buildUploadOptions, useUploadProgress } from './uploads';

jest.mock('@/api/generated', () => ({ uploadPhoto: jest.fn() }));

const uploadPhotoMock = uploadPhoto as jest.Mock;
const files = {
  findUri: async () => 'file:///photo.jpg',
  buildUploadBody: () => new FormData(),
} as unknown as PhotoFiles;

function fetchKey(id: string) {
  return new QueryClient().fetchQuery({ ...buildUploadOptions(files, id), retryDelay: 0 });
}

function buildRequestError(status: number | undefined) {
  const response = status ? ({ status } as AxiosResponse) : undefined;
  return new AxiosError('request failed', undefined, undefined, undefined, response);
}

beforeEach(() => {
  useSessionStore.setState({ session: { user: { id: 'ana' } } as Session });
  uploadPhotoMock.mockReset().mockResolvedValue({ data: { key: 'key' } });
});

test.each([
  [undefined, 4],
  [500, 4],
  [400, 1],
  [429, 1],
])('an upload that fails with status %s is sent %d times', async (status, expectedCount) => {
  uploadPhotoMock.mockRejectedValue(buildRequestError(status));

  await expect(fetchKey('local-failing')).rejects.toThrow('request failed');

  expect(uploadPhotoMock).toHaveBeenCalledTimes(expectedCount);
});

test('an upload times out after 60 seconds', async () => {
  await fetchKey('local-timeout');

  expect(uploadPhotoMock).toHaveBeenCalledWith(expect.objectContaining({ timeout: 60_000 }));
});

test('a finished upload is not repeated', async () => {
  await fetchKey('local-finished');

  expect(await fetchKey('local-finished')).toBe('key');
  expect(uploadPhotoMock).toHaveBeenCalledTimes(1);
});

test('progress is reported under the ID of its photo', async () => {
  await fetchKey('local-progress');

  uploadPhotoMock.mock.lastCall[0].onUploadProgress({ progress: 0.4 } as AxiosProgressEvent);

  expect(useUploadProgress.getState()['local-progress']).toBe(0.4);
});

test('photos are sent one at a time', async () => {
  const events: string[] = [];
  uploadPhotoMock.mockImplementation(async () => {
    events.push('start');
    await new Promise((resolve) => setTimeout(resolve, 0));
    events.push('end');
    return { data: { key: 'key' } };
  });

  await Promise.all([fetchKey('local-first'), fetchKey('local-second')]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});
