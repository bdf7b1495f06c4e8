import type { Page } from '@playwright/test';
import type { ImportedFile } from '../../src/utils/importedFile';
import { generateCandles } from '../../src/utils/simulation/generateCandles';
import { dragFileRow, importFile, importFixture, openImportsScreen } from '../browser/importPage';
import { pressButton } from '../browser/previewPage';
import { createDemoFile } from '../demoData';
import { defineScreenshot } from './defineScreenshot';

const FILE_FIELDS: Partial<ImportedFile>[] = [
  { fileName: 'smallcap-weekly.csv', timeframe: 'W', thinReason: 'flatBars' },
  { fileName: 'EURUSD_Daily.csv', skippedRowCount: 2 },
  { fileName: 'CME_MINI_NQ1!, 240.csv', timeframe: 'H4', droppedLast: true },
  { fileName: 'AAPL.csv' },
  { fileName: 'BTCUSDT-4h-2025.csv', timeframe: 'H4' },
  { fileName: 'GC 12-25.Last.txt' },
  { fileName: 'SPY.csv', timeframe: 'W' },
  {
    fileName: 'XAUUSD_Candlestick_1_D_BID_05.05.2003-31.12.2019_all (copy 2) final.csv',
    thinReason: 'zeroVolume',
    droppedLast: true,
    skippedRowCount: 1879,
  },
];

const files = FILE_FIELDS.map((fields, index) =>
  createDemoFile(
    { id: `file-${index}`, ...fields },
    generateCandles('nq', 'D', String(index + 1).repeat(32)).candles,
  ),
);
const threeFiles = { files: files.slice(0, 3) };

function createTextFile(name: string, text: string): Parameters<typeof importFile>[1] {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(text) };
}

async function importAndWait(page: Page, fixtureName: string): Promise<void> {
  await openImportsScreen(page);
  await importFixture(page, fixtureName);
  await page.getByRole('button', { name: 'Dismiss' }).waitFor();
}

defineScreenshot('imports-empty', { prepare: openImportsScreen });
defineScreenshot('imports-files', { data: threeFiles, prepare: openImportsScreen });
defineScreenshot('imports-limit', { data: { files }, prepare: openImportsScreen });

defineScreenshot('imports-success', {
  data: threeFiles,
  prepare: (page) => importAndWait(page, 'yahoo-daily-null-rows-adj-close.csv'),
});

defineScreenshot('imports-rejected-timeframe', {
  prepare: (page) => importAndWait(page, 'tradestation-1h.txt'),
});

defineScreenshot('imports-rejected-column', {
  data: threeFiles,
  prepare: (page) => importAndWait(page, 'spreadsheet-daily-no-low-column.csv'),
});

defineScreenshot('imports-progress', {
  data: threeFiles,
  async prepare(page) {
    await openImportsScreen(page);
    // Suspends the import by dropping its zero timeout once it shows some progress.
    await page.evaluate(() => {
      const startTimer = window.setTimeout;
      const showsProgress = (): boolean => /\b[1-9]\d%/.test(document.body.innerText);
      Object.assign(window, {
        setTimeout: (handler: () => void, delayMs?: number) =>
          delayMs === 0 && showsProgress() ? 0 : startTimer(handler, delayMs),
      });
    });
    const rows = Array.from({ length: 100_000 }, (_, index) => `${1e8 + index * 14_400},2,3,1,2`);
    await importFile(page, createTextFile('EURUSDH4.csv', rows.join('\n')));
    await page.getByText(/^[1-9]\d%$/).waitFor();
  },
});

defineScreenshot('imports-unreadable', {
  data: threeFiles,
  isTransient: true,
  async prepare(page) {
    await openImportsScreen(page);
    await page.evaluate(() => {
      File.prototype.arrayBuffer = () => Promise.reject(new Error('arrayBuffer failed'));
    });
    await importFile(page, createTextFile('cloud.csv', ''));
    await page.getByRole('alert').waitFor();
  },
});

defineScreenshot('imports-swipe', {
  data: threeFiles,
  isTransient: true,
  async prepare(page) {
    await openImportsScreen(page);
    await dragFileRow(page, 'CME_MINI_NQ1!, 240.csv', 130);
  },
});

defineScreenshot('imports-delete', {
  data: threeFiles,
  async prepare(page) {
    await openImportsScreen(page);
    await pressButton(page, 'Delete EURUSD_Daily.csv');
  },
});

defineScreenshot('imports-drill', {
  async prepare(page) {
    await importAndWait(page, 'binance-4h-milliseconds-no-header.csv');
    await pressButton(page, 'Drill on this file');
    await pressButton(page, 'Flat');
  },
});
