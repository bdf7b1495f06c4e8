import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharing } from '../fileSharing';

export const deviceFileSharing: FileSharing = {
  async shareCsv(fileName, csvText) {
    // The file is not deleted, because an Android app can read it after shareAsync has resolved.
    const file = new File(Paths.cache, fileName);
    file.write(csvText);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
