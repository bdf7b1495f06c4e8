import { createFakeServices } from '../../test/fakeServices';
import { flushStorage, launchRuntime } from '../../test/launchRuntime';
import { listStoredKeys, readStoredCalls } from '../../test/storedData';
import { createStoredFiles } from '../../test/storedFiles';
import { selectCurrentSet } from './appState';
import { deleteFile } from './deleteFile';
import { openSource } from './drill';
import { makeCall } from './makeCall';

/** Launches on file-0, beside file-1. Each has two candle chunks. */
async function launchOnFile(settings = {}) {
  const services = createFakeServices({
    files: createStoredFiles(2, 600),
    settings: { currentSourceId: 'file-0', ...settings },
  });
  return { services, storage: services.storage, runtime: await launchRuntime(services) };
}

function listFileKeys(storage, fileId: string) {
  return listStoredKeys(storage, '').filter((key) => key.includes(fileId));
}

test('removes every record of the file and none of another', async () => {
  const { storage, runtime } = await launchOnFile();
  await deleteFile(runtime, 'file-0');
  expect(listFileKeys(storage, 'file-0')).toEqual([]);
  expect(listFileKeys(storage, 'file-1')).toHaveLength(3);
});

test('keeps the calls made on the file', async () => {
  const { storage, runtime } = await launchOnFile();
  makeCall(runtime, 'bull');
  await deleteFile(runtime, 'file-0');
  expect(readStoredCalls(storage)).toMatchObject([{ sourceId: 'file-0', sourceName: '0.csv' }]);
});

test('falls back to the last source of the timeframe', async () => {
  const { runtime } = await launchOnFile({ lastSourceIdByTimeframe: { D: 'btc' } });
  await deleteFile(runtime, 'file-0');
  expect(Object.keys(runtime.store.getState().sets)).toEqual(['btc/D']);
  expect(runtime.store.getState().settings.currentSourceId).toBe('btc');
});

test('the drill has a set in every intermediate state', async () => {
  const { runtime } = await launchOnFile();
  const sourceIds = new Set();
  runtime.store.subscribe((state) => sourceIds.add(selectCurrentSet(state)?.sourceId));
  await deleteFile(runtime, 'file-0');
  expect([...sourceIds]).toEqual(['file-0', 'nq']);
});

test('a file that is being opened does not become current', async () => {
  const { storage, runtime } = await launchOnFile();
  await Promise.all([openSource(runtime, 'file-1', 'D'), deleteFile(runtime, 'file-1')]);
  expect(runtime.store.getState().settings.currentSourceId).toBe('file-0');
  expect(listFileKeys(storage, 'file-1')).toEqual([]);
});

test('deleting the fallback file while it opens falls back again', async () => {
  const { runtime } = await launchOnFile({ lastSourceIdByTimeframe: { D: 'file-1' } });
  await Promise.all([deleteFile(runtime, 'file-0'), deleteFile(runtime, 'file-1')]);
  expect(selectCurrentSet(runtime.store.getState()).sourceId).toBe('nq');
});

test.each([1, 2, 3])('a restart after %i writes completes the deletion', async (writeCount) => {
  const { services, storage, runtime } = await launchOnFile();
  storage.faults = { remainingWriteCount: writeCount };
  await deleteFile(runtime, 'file-0');
  await flushStorage();

  storage.faults = {};
  const { store } = await launchRuntime(services);

  expect(listFileKeys(storage, 'file-0')).toEqual([]);
  expect(store.getState().settings.currentSourceId).toBe('nq');
});
