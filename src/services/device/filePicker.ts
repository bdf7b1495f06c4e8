import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from '../filePicker';

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // A CSV MIME filter disables valid files on Android, whose providers report other types.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const cachedCopy = new File(asset.uri);
    return {
      name: asset.name,
      sizeInBytes: cachedCopy.size,
      // The modification time of the cached copy is the time of the import.
      modifiedAtMs: asset.lastModified,
      readBytes: () => cachedCopy.bytes(),
      release: () => cachedCopy.delete(),
    };
  },
};
