import { nativePhotoFiles } from './photoFiles';

const mockSizesByUri = new Map<string, number>();
const mockManipulate = jest.fn();

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => mockManipulate() },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get name() {
      return this.uri.replace(/^.*\//, '');
    }
    get size() {
      return mockSizesByUri.get(this.uri) ?? 0;
    }
    get exists() {
      return this.list().length > 0;
    }
    list(): Entry[] {
      return [...mockSizesByUri.keys()]
        .filter((uri) => uri.startsWith(this.uri))
        .map((uri) => new Entry(uri));
    }
    create() {}
    delete() {
      this.list().forEach(({ uri }) => mockSizesByUri.delete(uri));
    }
    move(destination: Entry) {
      mockSizesByUri.set(destination.uri, this.size);
      this.delete();
    }
  }
  return {
    File: Entry,
    Directory: Entry,
    Paths: { document: new Entry('documents'), cache: new Entry('cache') },
  };
});

const SOURCE_URI = 'cache/source.heic';
const photo = { userId: 'ana', id: 'local-1' };

/** Each call of `saveAsync` writes a file of the next size in `savedSizes`. */
function mockSourceImage(width: number, height: number, savedSizes = [400_000]) {
  const saveAsync = jest.fn(async () => {
    mockSizesByUri.set('cache/saved.jpg', savedSizes.shift() ?? 0);
    return { uri: 'cache/saved.jpg' };
  });
  const resize = jest.fn().mockReturnThis();
  mockSizesByUri.set(SOURCE_URI, 3_000_000);
  mockManipulate.mockReturnValue({
    resize,
    release: jest.fn(),
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
  });
  return { resize, saveAsync };
}

beforeEach(() => mockSizesByUri.clear());

test.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [1600, 1200, []],
  [1000, 9600, [[{ width: 500 }]]],
])('a source of %d x %d px is resized with %j', async (width, height, expectedCalls) => {
  const { resize } = mockSourceImage(width, height);

  await nativePhotoFiles.importPhoto(photo, SOURCE_URI);

  expect(resize.mock.calls).toEqual(expectedCalls);
});

test('the JPEG quality drops until the file is within 5 MB', async () => {
  const { saveAsync } = mockSourceImage(1600, 4800, [6_000_000, 4_000_000]);

  await nativePhotoFiles.importPhoto(photo, SOURCE_URI);

  expect(saveAsync).toHaveBeenLastCalledWith({ format: 'jpeg', compress: 0.6 });
  expect([...mockSizesByUri.values()]).toEqual([4_000_000]);
});

test('an import leaves one file, outside the cache', async () => {
  mockSourceImage(800, 600);

  await nativePhotoFiles.importPhoto(photo, SOURCE_URI);

  expect([...mockSizesByUri.keys()]).toEqual(['documents/photos/ana/local-1.jpg']);
});

test("deleting an account's files keeps another account's", async () => {
  mockSizesByUri
    .set('documents/photos/ana/local-1.jpg', 1)
    .set('documents/photos/tom/local-2.jpg', 1);

  await nativePhotoFiles.deleteAccountFiles('ana');

  expect(await nativePhotoFiles.findUri(photo)).toBeNull();
  expect(await nativePhotoFiles.listIds('tom')).toEqual(['local-2']);
});

test('the file part has the type that Android requires', () => {
  const append = jest.spyOn(FormData.prototype, 'append').mockReturnValueOnce();

  nativePhotoFiles.buildUploadBody('file:///a.jpg');

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///a.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
