import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from '../filePicker';

function deleteCachedCopy(cachedCopy: File): void {
  try {
    cachedCopy.delete();
  } catch {
    // `delete` throws if the system has already purged the cache. That does not affect the import.
  }
}

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // A CSV MIME filter disables valid files on Android, whose providers report other types.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const cachedCopy = new File(asset.uri);
    return {
      name: asset.name,
      // `asset.size` is null for some Android providers.
      sizeInBytes: cachedCopy.size,
      // The modification time of the cached copy is the time of the import.
      modifiedAtMs: asset.lastModified,
      readBytes: () => cachedCopy.bytes(),
      release: () => deleteCachedCopy(cachedCopy),
    };
  },
};
