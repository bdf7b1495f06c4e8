import {
  createDailyCandles,
  createDemoCall,
  createDemoFile,
  createDemoSet,
} from '../../../dev/demoData';
import { BULL_PRICES, createUniformSetData } from '../../../test/candleFixtures';
import { createFakeServices } from '../../../test/fakeServices';
import { flushStorage, launchRuntime } from '../../../test/launchRuntime';
import { listStoredKeys, readStoredCalls, readStoredRecord } from '../../../test/storedData';
import { selectCurrentSet } from '../appState';
import { showNextCandle, shuffleSet } from '../drill';
import { launchApp } from '../launchApp';
import { makeCall } from '../makeCall';
import { updateSettings } from '../settings';

const UNLOCKED = { entitlement: { unlocked: true } };

function createCalls(callCount) {
  return Array.from({ length: callCount }, (_, callIndex) => createDemoCall(callIndex));
}

async function playCalls(runtime, callCount) {
  for (let callIndex = 0; callIndex < callCount; callIndex += 1) {
    makeCall(runtime, 'flat');
    await showNextCandle(runtime);
  }
  await flushStorage();
}

describe('value size', () => {
  test('600 calls are all stored, in values that stay within the limits of both platforms', async () => {
    const services = createFakeServices(UNLOCKED);
    await playCalls(await launchRuntime(services), 600);
    const valueLengths = [...services.storage.entries.values()].map((value) => value.length);
    expect(readStoredCalls(services.storage)).toHaveLength(600);
    expect(Math.max(...valueLengths)).toBeLessThan(100_000);
    expect(Math.min(...valueLengths)).toBeGreaterThan(1024);
  });

  test('a call after 5,000 calls writes as much as the first call', async () => {
    async function measureWrittenLength(callCount) {
      const services = createFakeServices({
        ...createUniformSetData(BULL_PRICES),
        calls: createCalls(callCount),
      });
      const runtime = await launchRuntime(services);
      const setItem = jest.spyOn(services.storage, 'setItem');
      await playCalls(runtime, 1);
      return setItem.mock.calls.reduce((length, [, value]) => length + value.length, 0);
    }
    expect(await measureWrittenLength(5000)).toBe(await measureWrittenLength(0));
  });
});

describe('write order', () => {
  test('a shuffle writes the candles, then the set, and then removes the old candles', async () => {
    const services = createFakeServices(createUniformSetData(BULL_PRICES, { id: 'old' }));
    const runtime = await launchRuntime(services);
    const operations = [];
    jest
      .spyOn(services.storage, 'setItem')
      .mockImplementation(async (key) => operations.push(`set ${key}`));
    jest
      .spyOn(services.storage, 'removeItem')
      .mockImplementation(async (key) => operations.push(`remove ${key}`));
    await shuffleSet(runtime);
    await flushStorage();
    const { id } = selectCurrentSet(runtime.store.getState());
    expect(operations).toEqual([`set set-candles/${id}`, 'set set/nq/D', 'remove set-candles/old']);
  });

  test('a write starts only after the previous one has finished', async () => {
    const services = createFakeServices({});
    const runtime = await launchRuntime(services);
    const setItem = jest.spyOn(services.storage, 'setItem').mockReturnValue(new Promise(() => {}));
    await playCalls(runtime, 2);
    expect(setItem).toHaveBeenCalledTimes(1);
  });
});

describe('termination during a call', () => {
  async function relaunchAfterWrites(remainingWriteCount) {
    const services = createFakeServices(createUniformSetData(BULL_PRICES));
    const runtime = await launchRuntime(services);
    services.storage.faults = { remainingWriteCount };
    makeCall(runtime, 'bear');
    await flushStorage();
    services.storage.faults = {};
    return (await launchRuntime(services)).store.getState();
  }

  test('before the call is stored, the candle stays hidden and no free call is used', async () => {
    const state = await relaunchAfterWrites(0);
    expect(selectCurrentSet(state).revealedCall).toBeNull();
    expect(state.entitlement.freeCallsUsed).toBe(0);
  });

  test.each([1, 2, 3])('after %i writes, the miss stays revealed', async (writeCount) => {
    const state = await relaunchAfterWrites(writeCount);
    expect(selectCurrentSet(state).revealedCall).toMatchObject({ guess: 'bear', correct: false });
  });
});

describe('invalid record', () => {
  test.each([
    ['malformed JSON', '{"version":1,"da'],
    ['an unknown version', '{"version":99,"data":{}}'],
    ['a schema violation', '{"version":1,"data":{"threshold":7}}'],
  ])('%s is preserved under a separate key', async (_description, value) => {
    const services = createFakeServices({});
    services.storage.entries.set('settings', value);
    updateSettings(await launchRuntime(services), { showDates: false });
    await flushStorage();
    expect(services.storage.entries.get('invalid/settings#0')).toBe(value);
  });

  test('an invalid call chunk leaves the other chunks readable', async () => {
    const services = createFakeServices({ calls: createCalls(150) });
    services.storage.entries.set('calls/1', 'null');
    const { callChunks } = (await launchRuntime(services)).store.getState();
    expect(callChunks.map(({ index }) => index)).toEqual([0, 2]);
  });
});

describe('failed read', () => {
  test.each(['settings', 'entitlement', 'set/nq/D', 'set-candles/set-nq-D', 'calls/0'])(
    '%s is not overwritten or removed',
    async (key) => {
      const services = createFakeServices({
        ...createUniformSetData(BULL_PRICES),
        calls: createCalls(3),
      });
      const originalValue = services.storage.entries.get(key);
      services.storage.faults = { unreadablePrefix: key };
      const runtime = await launchRuntime(services);
      updateSettings(runtime, { showDates: false });
      await playCalls(runtime, 2);
      expect(services.storage.entries.get(key)).toBe(originalValue);
    },
  );
});

test('a failed write is retried with the next write', async () => {
  const services = createFakeServices({});
  const runtime = await launchRuntime(services);
  services.storage.faults = { remainingWriteCount: 0 };
  await playCalls(runtime, 1);
  services.storage.faults = {};
  updateSettings(runtime, { showDates: false });
  await flushStorage();
  expect(readStoredCalls(services.storage)).toHaveLength(1);
  expect(readStoredRecord(services.storage, 'set/nq/D').cursor).toBe(81);
});

describe('launch', () => {
  test('reads only the candles around the cursor of the current set', async () => {
    const services = createFakeServices({
      files: [
        createDemoFile(
          {},
          createDailyCandles(5000, () => BULL_PRICES),
        ),
      ],
      sets: [
        ...createUniformSetData(BULL_PRICES).sets,
        createDemoSet({ sourceId: 'file-1', candleCount: 5000, cursor: 2010 }),
      ],
      settings: { currentSourceId: 'file-1' },
    });
    const getItem = jest.spyOn(services.storage, 'getItem');
    await launchRuntime(services);
    const candleKeys = getItem.mock.calls
      .map(([key]) => key)
      .filter((key) => key.includes('candles/'));
    expect(candleKeys).toEqual(['file-candles/file-1/3', 'file-candles/file-1/4']);
  });

  test('accepts calls while older calls are still loading', async () => {
    const services = createFakeServices({ calls: createCalls(500) });
    const { getItem } = services.storage;
    services.storage.getItem = (key) => (key === 'calls/0' ? new Promise(() => {}) : getItem(key));
    await playCalls(await launchApp(services), 1);
    expect(readStoredCalls(services.storage)).toHaveLength(501);
  });

  test('removes the candles of an import that has no file record', async () => {
    const services = createFakeServices({
      files: [
        createDemoFile(
          {},
          createDailyCandles(600, () => BULL_PRICES),
        ),
      ],
    });
    services.storage.entries.delete('file/file-1');
    await launchRuntime(services);
    expect(listStoredKeys(services.storage, 'file-candles/')).toEqual([]);
  });

  test('extends a saved set of real history to the bundled candle count', async () => {
    const runtime = await launchRuntime(
      createFakeServices({
        sets: [createDemoSet({ sourceId: 'wti', timeframe: 'W', candleCount: 1000, cursor: 1000 })],
        settings: { currentSourceId: 'wti', currentTimeframe: 'W' },
      }),
    );
    expect(selectCurrentSet(runtime.store.getState()).candleCount).toBeGreaterThan(1700);
  });
});

test('simulated candles are kept for the latest 200 calls only', async () => {
  const services = createFakeServices(UNLOCKED);
  const runtime = await launchRuntime(services);
  for (let setIndex = 0; setIndex < 6; setIndex += 1) {
    await playCalls(runtime, 50);
    await shuffleSet(runtime);
  }
  await flushStorage();
  // Four sets hold the latest 200 calls, and the fifth is the current one.
  expect(listStoredKeys(services.storage, 'set-candles/')).toHaveLength(5);
});
