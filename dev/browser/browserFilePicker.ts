import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker } from '../../src/services/filePicker';

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeInBytes: file.size,
      modifiedAtMs: file.lastModified,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      release() {},
    };
  },
};
