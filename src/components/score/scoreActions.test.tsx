import { screen } from '@testing-library/react-native';
import { createMatrixCalls } from '../../../test/matrixFixtures';
import {
  getButton,
  makeCalls,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  selectSegment,
} from '../../../test/renderApp';
import { renderScore } from '../../../test/scoreScreen';
import { readStoredCalls } from '../../../test/storedData';

const bitcoinCalls = createMatrixCalls([[3]], {
  sourceId: 'btc',
  sourceName: 'Bitcoin',
  setId: 'bitcoin-set',
});
const calls = [...createMatrixCalls([[2]]), ...bitcoinCalls];

test('a confirmed reset empties the score', async () => {
  const { storage } = await renderScore({ calls });
  await pressButton('Reset');
  await pressButton('Delete 5 calls');
  expect(screen.getByText('No calls yet')).toBeOnTheScreen();
  expect(readStoredCalls(storage)).toEqual([]);
});

test('a cancelled reset keeps every call', async () => {
  const { storage } = await renderScore({ calls });
  await pressButton('Reset');
  await pressButton('Cancel');
  expect(readStoredCalls(storage)).toEqual(calls);
});

test('a reset under the source filter names and removes only that source', async () => {
  const { storage } = await renderScore({ calls });
  await selectSegment('Markets in the score', 'Nasdaq-100');
  await pressButton('Reset');
  expect(screen.getByText(/^This deletes 2 calls on Nasdaq-100/)).toBeOnTheScreen();
  await pressButton('Delete 2 calls');
  expect(readStoredCalls(storage)).toEqual(bitcoinCalls);
});

test('a score reset restores no free calls', async () => {
  const services = await renderApp({});
  await makeCalls('Flat', 'Flat');
  await openTab('Score');
  await pressButton('Reset');
  await pressButton('Delete 2 calls');
  await openTab('Drill');
  expect(getButton(/^Market menu.* 28 free calls left/)).toBeOnTheScreen();
  await restartApp(services);
  expect(getButton(/^Market menu.* 28 free calls left/)).toBeOnTheScreen();
});

test('the export has every call, whatever the filter', async () => {
  const { fileSharing } = await renderScore({ calls });
  await selectSegment('Markets in the score', 'Nasdaq-100');
  await pressButton('Export all calls as CSV');
  const [fileName, csvText] = fileSharing.shareCsv.mock.lastCall;
  expect(fileName).toBe('wickcall-calls.csv');
  expect(csvText.match(/^"(Bitcoin|Nasdaq-100)"/gm)).toHaveLength(5);
});

test('a second export cannot start while the share sheet is open', async () => {
  const { fileSharing } = await renderScore({ calls });
  fileSharing.shareCsv.mockReturnValue(new Promise(() => {}));
  await pressButton('Export all calls as CSV');
  expect(screen.getByLabelText('Exporting your calls')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Export all calls as CSV')).toBeNull();
});

test('a failed export is reported and can be repeated', async () => {
  const { fileSharing } = await renderScore({ calls });
  fileSharing.shareCsv.mockRejectedValue(new Error('no space left on device'));
  await pressButton('Export all calls as CSV');
  expect(screen.getByText(/^Couldn’t export your calls/)).toBeOnTheScreen();
  expect(getButton('Export all calls as CSV')).toBeEnabled();
});
