import { screen } from '@testing-library/react-native';
import { createDailyCsv, createPickedFile, DAY_MS, readFixture } from '../../../test/csvFiles';
import { importThroughScreen, openImportsScreen } from '../../../test/importScreen';
import {
  getButton,
  makeCalls,
  openTab,
  pressButton,
  renderApp,
  settleApp,
} from '../../../test/renderApp';
import { listStoredKeys, readStoredCalls } from '../../../test/storedData';
import { createStoredFiles } from '../../../test/storedFiles';
import { CONTEXT_LENGTHS } from '../../utils/settings';

async function renderImportsScreen(data = {}) {
  const services = await renderApp(data);
  await openImportsScreen();
  return services;
}

function createPickedFixture(name: string) {
  return createPickedFile(readFixture(name), { name });
}

/** Creates a file whose read stays pending until `completeRead` is called. */
function createSlowFile() {
  let resolveRead;
  const readBytes = () => new Promise((resolve) => (resolveRead = resolve));
  async function completeRead() {
    resolveRead(Buffer.from(createDailyCsv(30)));
    await settleApp();
  }
  return { pickedFile: createPickedFile('', { readBytes }), completeRead };
}

test('without files, the screen explains how to export', async () => {
  await renderImportsScreen();
  expect(screen.getByText('No files yet')).toBeOnTheScreen();
  expect(screen.getByText('TradingView')).toBeOnTheScreen();
  expect(screen.getByText('MetaTrader 4 and 5')).toBeOnTheScreen();
});

test('with 8 files, Import is disabled and the limit shows', async () => {
  const { filePicker } = await renderImportsScreen({ files: createStoredFiles(8) });
  await pressButton('Import a CSV file');
  expect(getButton('Import a CSV file')).toBeDisabled();
  expect(screen.getByText('Limit of 8 files reached')).toBeOnTheScreen();
  expect(filePicker.pickFile).not.toHaveBeenCalled();
});

test('a daily file whose last bar is today is listed as 1D without that bar', async () => {
  const services = await renderImportsScreen();
  const todayMs = Math.floor(Date.now() / DAY_MS) * DAY_MS;
  await importThroughScreen(services, createPickedFile(createDailyCsv(40, todayMs - 39 * DAY_MS)));
  expect(
    getButton('prices.csv. 1D · 39 candles. Unfinished last candle dropped'),
  ).toBeOnTheScreen();
});

test('a file shows why it is thin and how many rows were skipped', async () => {
  const services = await renderImportsScreen();
  const pickedFile = createPickedFixture('yfinance-daily-multirow-header-zero-volume.csv');
  await importThroughScreen(services, pickedFile);
  expect(screen.getByText('Thinly traded: mostly no volume')).toBeOnTheScreen();
  expect(screen.getByText('1 unusable row skipped')).toBeOnTheScreen();
});

test.each(CONTEXT_LENGTHS)('a 27-bar file is playable with a context of %i', async (contextLen) => {
  const services = await renderImportsScreen({ settings: { contextLen } });
  await importThroughScreen(services, createPickedFile(createDailyCsv(27)));
  await pressButton('Drill on this file');
  await pressButton('Expand bullish');
  expect(readStoredCalls(services.storage)).toMatchObject([
    { sourceName: 'prices.csv', candleIndex: 26, correct: true },
  ]);
});

test('cancelling the picker changes nothing', async () => {
  const { storage } = await renderImportsScreen();
  const entriesBefore = new Map(storage.entries);
  await pressButton('Import a CSV file');
  expect(storage.entries).toEqual(entriesBefore);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(getButton('Import a CSV file')).toBeEnabled();
});

test('a second press while the picker is open is ignored', async () => {
  const { filePicker } = await renderImportsScreen();
  filePicker.pickFile.mockReturnValue(new Promise(() => {}));
  await pressButton('Import a CSV file');
  await pressButton('Import a CSV file');
  expect(filePicker.pickFile).toHaveBeenCalledTimes(1);
});

test('an hourly file is rejected with what was found, and nothing is stored', async () => {
  const services = await renderImportsScreen();
  await importThroughScreen(services, createPickedFixture('tradestation-1h.txt'));
  expect(screen.getByText('Timeframe not supported')).toBeOnTheScreen();
  expect(screen.getByText(/^These candles are 1 hour apart/)).toBeOnTheScreen();
  expect(listStoredKeys(services.storage, 'file')).toEqual([]);
});

test('a rejection can be dismissed', async () => {
  const services = await renderImportsScreen();
  await importThroughScreen(services, createPickedFile(''));
  await pressButton('Dismiss');
  expect(screen.queryByText('This file is empty')).toBeNull();
});

test('an unreadable file shows an error toast', async () => {
  const services = await renderImportsScreen();
  const readBytes = () => Promise.reject(new Error('read failed'));
  await importThroughScreen(services, createPickedFile('', { readBytes }));
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t read that file/);
});

test('a picker failure shows an error toast', async () => {
  const { filePicker } = await renderImportsScreen();
  filePicker.pickFile.mockRejectedValueOnce(new Error('copy failed'));
  await pressButton('Import a CSV file');
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t read that file/);
});

test('full storage shows that nothing was imported', async () => {
  const services = await renderImportsScreen();
  services.storage.faults = { remainingWriteCount: 0 };
  await importThroughScreen(services, createPickedFile(createDailyCsv(30)));
  expect(screen.getByRole('alert')).toHaveTextContent(/nothing was imported/);
  expect(screen.getByText('0 of 8')).toBeOnTheScreen();
});

test('an import continues while the user leaves and returns', async () => {
  const services = await renderImportsScreen({ files: createStoredFiles(7) });
  const { pickedFile, completeRead } = createSlowFile();
  await importThroughScreen(services, pickedFile);

  await pressButton('Back');
  await openImportsScreen();
  expect(screen.getByRole('progressbar', { name: 'Importing prices.csv' })).toBeOnTheScreen();
  expect(getButton('Import a CSV file')).toBeDisabled();

  await completeRead();
  expect(screen.getByText('8 of 8')).toBeOnTheScreen();
});

describe('without a network', () => {
  const networkApis = { fetch: jest.fn(), XMLHttpRequest: jest.fn(), WebSocket: jest.fn() };
  const originalApis = Object.keys(networkApis).map((name) => [name, globalThis[name]]);
  beforeEach(() => Object.assign(globalThis, networkApis));
  afterEach(() => Object.assign(globalThis, Object.fromEntries(originalApis)));

  test('drilling, importing and viewing the score make no request and show no error', async () => {
    const services = await renderApp({});
    await makeCalls('Flat');
    await openImportsScreen();
    await importThroughScreen(services, createPickedFixture('metatrader4-4h-no-header.csv'));
    await pressButton('Drill on this file');
    await makeCalls('Flat');
    await openTab('Score');

    expect(readStoredCalls(services.storage)).toHaveLength(2);
    expect(screen.queryByRole('alert')).toBeNull();
    for (const api of Object.values(networkApis)) expect(api).not.toHaveBeenCalled();
  });
});
