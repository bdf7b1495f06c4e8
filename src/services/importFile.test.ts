import { createDailyCsv, createPickedFile } from '../../test/csvFiles';
import { createFakeServices } from '../../test/fakeServices';
import { launchRuntime } from '../../test/launchRuntime';
import { listStoredKeys } from '../../test/storedData';
import { createStoredFiles } from '../../test/storedFiles';
import { MAXIMUM_FILE_SIZE_IN_BYTES } from '../utils/importedFile';
import { importPickedFile } from './importFile';

const START_MS = Date.UTC(2000, 0, 3);
/** Three candle chunks and the file record. */
const FOUR_RECORD_CSV = createDailyCsv(1200, START_MS);

async function launchWithFiles(fileCount = 0) {
  const services = createFakeServices({ files: createStoredFiles(fileCount) });
  return { services, storage: services.storage, runtime: await launchRuntime(services) };
}

test('an imported file reopens with its last candle after a restart', async () => {
  const { services, runtime } = await launchWithFiles();
  const { file } = await importPickedFile(runtime, createPickedFile(FOUR_RECORD_CSV));

  const { store, candles } = await launchRuntime(services);

  expect(store.getState().files).toEqual([file]);
  const candleWindow = await candles.readWindow({
    sourceId: file.id,
    setId: '',
    candleIndex: 1199,
  });
  expect(candleWindow.hiddenCandle).toEqual({
    t: '2003-04-16T00:00:00Z',
    o: 100,
    h: 106,
    l: 97,
    c: 101,
  });
});

test.each([0, 1, 2, 3])('a failure after %i writes stores nothing', async (remainingWriteCount) => {
  const { storage, runtime } = await launchWithFiles();
  storage.faults = { remainingWriteCount };

  const result = await importPickedFile(runtime, createPickedFile(FOUR_RECORD_CSV));
  storage.faults = {};
  await runtime.records.retryPendingWrites();

  expect(result.outcome).toBe('writeFailed');
  expect(runtime.store.getState().files).toEqual([]);
  expect(listStoredKeys(storage, 'file')).toEqual([]);
});

test('a ninth file is rejected without being read', async () => {
  const { runtime } = await launchWithFiles(8);
  const pickedFile = createPickedFile(FOUR_RECORD_CSV);
  expect((await importPickedFile(runtime, pickedFile)).rejection.cause).toBe('file-limit');
  expect(pickedFile.readBytes).not.toHaveBeenCalled();
});

test('only one of two concurrent imports becomes the eighth file', async () => {
  const { storage, runtime } = await launchWithFiles(7);
  const results = await Promise.all(
    [0, 1].map(() => importPickedFile(runtime, createPickedFile(createDailyCsv(30, START_MS)))),
  );
  expect(results.map((result) => result.outcome).sort()).toEqual(['imported', 'rejected']);
  expect(listStoredKeys(storage, 'file/')).toHaveLength(8);
  expect(listStoredKeys(storage, 'file-candles/')).toHaveLength(8);
});

test('a file above the size limit is rejected without being read', async () => {
  const { runtime } = await launchWithFiles();
  const pickedFile = createPickedFile('', { sizeInBytes: MAXIMUM_FILE_SIZE_IN_BYTES + 1 });
  expect((await importPickedFile(runtime, pickedFile)).rejection.cause).toBe('file-too-large');
  expect(pickedFile.readBytes).not.toHaveBeenCalled();
});

test.each([
  ['imported', FOUR_RECORD_CSV, {}],
  ['rejected', '', {}],
  ['readFailed', '', { readBytes: () => Promise.reject(new Error('read failed')) }],
])('the temporary copy is released after the outcome %s', async (outcome, contents, fields) => {
  const { runtime } = await launchWithFiles();
  const pickedFile = createPickedFile(contents, fields);
  expect(await importPickedFile(runtime, pickedFile)).toMatchObject({ outcome });
  expect(pickedFile.release).toHaveBeenCalledTimes(1);
});

test('a slow import lets timers run between its progress reports', async () => {
  const { runtime } = await launchWithFiles();
  let clockMs = 0;
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => (clockMs += 15));
  const events = [];

  await importPickedFile(runtime, createPickedFile(FOUR_RECORD_CSV), () => {
    events.push('progress');
    setTimeout(() => events.push('timer'), 0);
  });
  clock.mockRestore();

  expect(events.join()).toMatch(/^(progress,timer,?){3,}$/);
});
