import { screen } from '@testing-library/react-native';
import { createPickedFile, readFixture } from '../../../test/csvFiles';
import { importThroughScreen, openImportsScreen } from '../../../test/importScreen';
import {
  getButton,
  pressButton,
  renderApp,
  resizeWindow,
  selectSegment,
  SPLIT_WINDOW,
} from '../../../test/renderApp';
import { createStoredFiles } from '../../../test/storedFiles';

async function renderFiles(fileCount: number, settings = {}) {
  const services = await renderApp({ files: createStoredFiles(fileCount), settings });
  await openImportsScreen();
  return services;
}

test('tapping a file returns to the drill on that file and its timeframe', async () => {
  await renderFiles(2, { currentTimeframe: 'W' });
  await pressButton(/^1\.csv/);
  expect(screen.queryByText('Your files')).toBeNull();
  expect(getButton(/^Market menu.*1\.csv/)).toBeOnTheScreen();
  expect(screen.getByText(/^1D/)).toBeOnTheScreen();
});

test('an imported file appears in the Market menu under its timeframe only', async () => {
  const services = await renderFiles(0);
  await importThroughScreen(
    services,
    createPickedFile(readFixture('metatrader4-4h-no-header.csv')),
  );
  await pressButton('Back');
  await pressButton(/^Market menu/);
  expect(screen.queryByText('prices.csv')).toBeNull();
  await selectSegment('Timeframe', '4H');
  expect(getButton('prices.csv. 40 candles')).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the file', async () => {
  await renderFiles(1);
  await pressButton('Delete 0.csv');
  await pressButton('Cancel');
  expect(getButton(/^0\.csv/)).toBeOnTheScreen();
});

test('deleting one of 8 files enables Import', async () => {
  await renderFiles(8);
  await pressButton('Delete 3.csv');
  await pressButton('Delete file');
  expect(screen.queryByText('3.csv')).toBeNull();
  expect(getButton('Import a CSV file')).toBeEnabled();
});

test('after the current file is deleted, the drill is on Nasdaq-100', async () => {
  await renderFiles(1, { currentSourceId: 'file-0' });
  await pressButton('Delete 0.csv');
  await pressButton('Delete file');
  await pressButton('Back');
  expect(getButton(/^Market menu.*Nasdaq-100/)).toBeOnTheScreen();
  expect(getButton('Flat')).toBeEnabled();
});

test('a wide window shows the export guide beside the files', async () => {
  await renderFiles(1);
  await resizeWindow(SPLIT_WINDOW);
  expect(screen.getByText('How to export')).toBeOnTheScreen();
  expect(getButton(/^0\.csv/)).toBeOnTheScreen();
});
