import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeFileSharing } from './fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareFile(fileName: string) {
  await nativeFileSharing.shareTextFile({ fileName, mimeType: 'text/plain', content: 'Cédula' });
  return new File(String(jest.mocked(shareAsync).mock.lastCall?.[0]));
}

test('the share sheet receives a file with the content and its type', async () => {
  const file = await shareFile('notes.txt');

  expect(await file.text()).toBe('Cédula');
  expect(shareAsync).toHaveBeenLastCalledWith(file.uri, { mimeType: 'text/plain' });
});

test('a file name cannot leave the shared directory', async () => {
  expect((await shareFile('../Mate / charla.ics')).uri).toMatch(/\/shared\/\.\.-Mate-charla\.ics$/);
});

test('deleteSharedFiles removes the shared file', async () => {
  const file = await shareFile('export.json');
  expect(file.exists).toBe(true);

  nativeFileSharing.deleteSharedFiles();

  expect(file.exists).toBe(false);
});
