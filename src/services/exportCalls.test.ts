import { range } from 'd3-array';
import { parse } from 'papaparse';
import { createFakeServices } from '../../test/fakeServices';
import { launchRuntime } from '../../test/launchRuntime';
import { createMatrixCalls } from '../../test/matrixFixtures';
import { exportCalls } from './exportCalls';
import { launchApp } from './launchApp';

test('a log of several batches is exported whole, oldest first', async () => {
  const services = createFakeServices({ calls: createMatrixCalls([[1001]]) });
  await exportCalls(await launchRuntime(services));
  const [, csvText] = services.fileSharing.shareCsv.mock.lastCall;
  const { data } = parse(csvText.trimEnd(), { header: true, dynamicTyping: true });
  expect(data.map((row) => row.candle_number)).toEqual(range(1, 1002));
});

test('nothing is exported while the call log is loading', async () => {
  const services = createFakeServices({ calls: createMatrixCalls([[500]]) });
  await exportCalls(await launchApp(services));
  expect(services.fileSharing.shareCsv).not.toHaveBeenCalled();
});

test('an unreadable chunk of calls stops the export with an explanation', async () => {
  const services = createFakeServices({ calls: createMatrixCalls([[120]]) });
  services.storage.faults = { unreadablePrefix: 'calls/0' };
  const runtime = await launchRuntime(services);
  await exportCalls(runtime);
  expect(services.fileSharing.shareCsv).not.toHaveBeenCalled();
  expect(runtime.store.getState().toast.message).toMatch(/^Some calls couldn’t be read/);
});
