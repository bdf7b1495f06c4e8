import type { FileSharing } from '../../src/services/fileSharing';

/** Downloads the file, because a desktop browser has no share sheet. */
export const browserFileSharing: FileSharing = {
  async shareCsv(fileName, csvText) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([csvText], { type: 'text/csv' }));
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
