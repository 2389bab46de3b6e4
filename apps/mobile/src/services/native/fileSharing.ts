import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '..';

const DIRECTORY_NAME = 'shared';

function deleteSharedFiles(): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

export const nativeFileSharing: FileSharing = {
  // The receiving app can read a file after shareAsync resolves, so it stays until the next share.
  async shareTextFile({ fileName, mimeType, content }) {
    deleteSharedFiles();
    const file = new File(Paths.cache, DIRECTORY_NAME, fileName.replace(/[^\w.-]+/g, '-'));
    file.create({ intermediates: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  deleteSharedFiles,
};
