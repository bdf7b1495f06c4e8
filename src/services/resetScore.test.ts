import { createDemoCall } from '../../dev/demoData';
import { createFakeServices } from '../../test/fakeServices';
import { flushStorage, launchRuntime } from '../../test/launchRuntime';
import { createMatrixCalls } from '../../test/matrixFixtures';
import { listStoredKeys, readStoredCalls } from '../../test/storedData';
import { shuffleSet } from './drill';
import { launchApp } from './launchApp';
import { makeCall } from './makeCall';
import { resetScore } from './resetScore';

test('a reset of one source keeps the other calls in order', async () => {
  const calls = Array.from({ length: 120 }, (_, index) =>
    createDemoCall(index, { sourceId: index % 3 === 0 ? 'btc' : 'nq' }),
  );
  const services = createFakeServices({ calls });
  resetScore(await launchRuntime(services), 'nq');
  await flushStorage();
  expect(readStoredCalls(services.storage)).toEqual(
    calls.filter((call) => call.sourceId === 'btc'),
  );
});

test('a reset removes the candles that only its calls referred to', async () => {
  const services = createFakeServices({});
  const runtime = await launchRuntime(services);
  makeCall(runtime, 'flat');
  await shuffleSet(runtime);
  resetScore(runtime, null);
  await flushStorage();
  expect(listStoredKeys(services.storage, 'set-candles/')).toHaveLength(1);
});

test('a revealed candle cannot be called again after a reset and a restart', async () => {
  const services = createFakeServices({});
  const runtime = await launchRuntime(services);
  makeCall(runtime, 'flat');
  resetScore(runtime, null);
  await flushStorage();
  makeCall(await launchRuntime(services), 'bull');
  await flushStorage();
  expect(readStoredCalls(services.storage)).toEqual([]);
});

test('a reset removes nothing while the call log is loading', async () => {
  const services = createFakeServices({ calls: createMatrixCalls([[500]]) });
  resetScore(await launchApp(services), null);
  await flushStorage();
  expect(readStoredCalls(services.storage)).toHaveLength(500);
});

test('a reset removes nothing if a chunk of calls is unreadable', async () => {
  const services = createFakeServices({ calls: createMatrixCalls([[120]]) });
  services.storage.faults = { unreadablePrefix: 'calls/0' };
  resetScore(await launchRuntime(services), null);
  await flushStorage();
  expect(readStoredCalls(services.storage)).toHaveLength(120);
});
