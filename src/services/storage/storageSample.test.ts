import { createFakeSecureRandom } from '../../../dev/secureRandom.fake';
import { createFakeStorage } from '../../../dev/storage.fake';
import { createFakeServices } from '../../../test/fakeServices';
import sampleEntries from '../../../test/fixtures/storage-v1.json';
import { flushStorage, launchRuntime } from '../../../test/launchRuntime';
import { readStoredCalls, readStoredRecord } from '../../../test/storedData';
import { selectCurrentSet } from '../appState';
import { openSource } from '../drill';
import { makeCall } from '../makeCall';

const sampleStorage = createFakeStorage(sampleEntries);
const sampleCalls = readStoredCalls(sampleStorage);
const { sourceId: sampleFileId } = sampleCalls.at(-1);

async function launchOnEntries(entries) {
  const storage = createFakeStorage(entries);
  // The sample's ids came from the default seed.
  const secureRandom = createFakeSecureRandom(2);
  return {
    storage,
    runtime: await launchRuntime({ ...createFakeServices(), storage, secureRandom }),
  };
}

/** Reads every candle chunk of the sample. Returns the windows of the calls. */
async function readAllCandles(runtime) {
  await runtime.candles.readWindow({ sourceId: sampleFileId, setId: '', candleIndex: 519 });
  const windows = [];
  for (const call of sampleCalls) windows.push(await runtime.candles.readWindow(call));
  return windows;
}

describe('the sample of storage format 1', () => {
  test('opens with all its settings, entitlement, files, sets and calls', async () => {
    const { runtime } = await launchOnEntries(sampleEntries);
    const { settings, entitlement, files, sets, callChunks } = runtime.store.getState();
    const readSample = (key) => readStoredRecord(sampleStorage, key);
    expect(settings).toMatchObject(readSample('settings'));
    expect(entitlement).toMatchObject({ unlocked: true, freeCallsUsed: 30 });
    expect(files).toMatchObject([readSample(`file/${sampleFileId}`)]);
    for (const setKey of ['nq/D', 'eurusd/W', `${sampleFileId}/D`]) {
      expect(sets[setKey]).toMatchObject(readSample(`set/${setKey}`));
    }
    expect(sampleCalls).toHaveLength(60);
    expect(callChunks.flatMap(({ calls }) => calls)).toMatchObject(sampleCalls);
  });

  test('opens on its revealed call', async () => {
    const { runtime } = await launchOnEntries(sampleEntries);
    expect(selectCurrentSet(runtime.store.getState()).revealedCall).toMatchObject(
      sampleCalls.at(-1),
    );
  });

  test('has the chart of every call', async () => {
    const { runtime } = await launchOnEntries(sampleEntries);
    const windows = await readAllCandles(runtime);
    expect(windows.map(({ hiddenCandle }) => hiddenCandle.t)).toEqual(
      sampleCalls.map((call) => call.candleTime),
    );
    expect(runtime.store.getState().toast).toBeNull();
  });
});

describe.each(Object.keys(sampleEntries))('with the record %s corrupted', (corruptedKey) => {
  const corruptedValue = sampleEntries[corruptedKey].slice(0, 40);
  const entries = { ...sampleEntries, [corruptedKey]: corruptedValue };

  test('its value is preserved, and the other records are intact', async () => {
    const { storage, runtime } = await launchOnEntries(entries);
    await readAllCandles(runtime);
    await flushStorage();
    // The settings change if the current source is lost.
    const otherEntries = Object.entries(sampleEntries).filter(
      ([key]) => key !== corruptedKey && key !== 'settings',
    );
    expect(storage.entries.get(`invalid/${corruptedKey}#0`)).toBe(corruptedValue);
    expect(
      otherEntries.filter(([key, value]) => storage.entries.get(key) !== value).map(([key]) => key),
    ).toEqual([]);
  });

  test('a new call can be made and stored', async () => {
    const { storage, runtime } = await launchOnEntries(entries);
    await openSource(runtime, 'nq', 'D');
    makeCall(runtime, 'flat');
    await flushStorage();
    const { revealedCall } = selectCurrentSet(runtime.store.getState());
    expect(readStoredCalls(storage).at(-1)).toEqual(revealedCall);
  });
});
