import type { FileSharing, TextFile } from '@/services';

/** The files shared so far, for tests to read. */
export const sharedFiles: TextFile[] = [];

function downloadFile({ fileName, mimeType, content }: TextFile): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(content)}`;
  link.click();
}

export const standInFileSharing: FileSharing = {
  async shareTextFile(file) {
    sharedFiles.push(file);
    if (typeof document !== 'undefined') downloadFile(file);
  },
  deleteSharedFiles() {
    sharedFiles.length = 0;
  },
};
