import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { deviceFilePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

function pickCachedCopy(cachedCopy) {
  const asset = { name: 'prices.csv', uri: 'file:///cache/1.csv', size: null, lastModified: 1000 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  jest.mocked(File).mockImplementation(() => cachedCopy);
  return deviceFilePicker.pickFile();
}

test('cancelling resolves to null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFilePicker.pickFile()).toBeNull();
});

test('the size is that of the copy, and the modification time that of the original', async () => {
  expect(await pickCachedCopy({ size: 42, modificationTime: 2000 })).toMatchObject({
    sizeInBytes: 42,
    modifiedAtMs: 1000,
  });
});

test('releasing a copy that the system has purged does not throw', async () => {
  const deleteCopy = jest.fn(() => {
    throw new Error('file does not exist');
  });
  const pickedFile = await pickCachedCopy({ delete: deleteCopy });
  expect(pickedFile.release).not.toThrow();
  expect(deleteCopy).toHaveBeenCalledTimes(1);
});
