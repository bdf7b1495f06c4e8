import type { Page } from '@playwright/test';
import { SET_CANDLES_PREFIX } from '../../src/services/storage/storageKeys';
import { findRealHistory } from '../../src/utils/realHistory';
import { generateCandles } from '../../src/utils/simulation/generateCandles';
import { pressButton } from '../browser/previewPage';
import { createDemoFile, createDemoSet, type DemoData } from '../demoData';
import { playDemoSession } from '../demoSession';
import { defineScreenshot } from './defineScreenshot';

const trialData: DemoData = {
  ...playDemoSession({ callCount: 12, skill: 0.6 }),
  entitlement: { freeCallsUsed: 12 },
};

async function waitForChart(page: Page): Promise<void> {
  await page.getByTestId('candle-chart').waitFor();
}

function callAndWait(label: string): (page: Page) => Promise<void> {
  return async (page) => {
    await pressButton(page, label);
    await page.getByRole('button', { name: 'Next candle' }).waitFor();
  };
}

/** A drill on an imported file whose prices are near `price`. */
function createFileData(fileName: string, price: number, priceDecimals: number): DemoData {
  const { candles } = generateCandles('btc', 'H4', 'c0ffee00c0ffee00c0ffee00c0ffee00');
  const scalePrice = (value: number): number =>
    Number(((value / (candles[80]?.o ?? 1)) * price).toFixed(priceDecimals));
  const scaledCandles = candles.map(({ t, o, h, l, c }) => ({
    t,
    o: scalePrice(o),
    h: scalePrice(h),
    l: scalePrice(l),
    c: scalePrice(c),
  }));
  const demoFile = createDemoFile({ fileName, timeframe: 'H4', priceDecimals }, scaledCandles);
  return {
    files: [demoFile],
    settings: { currentSourceId: demoFile.file.id, currentTimeframe: 'H4', contextLen: 26 },
  };
}

defineScreenshot('drill-introduction', {
  data: { settings: { isIntroDismissed: false } },
  prepare: waitForChart,
});
defineScreenshot('drill-no-calls', { prepare: waitForChart });
defineScreenshot('drill-call', { data: trialData, prepare: waitForChart });
defineScreenshot('drill-reveal-bullish-call', {
  data: trialData,
  prepare: callAndWait('Expand bullish'),
});
defineScreenshot('drill-reveal-bearish-call', {
  data: trialData,
  prepare: callAndWait('Expand bearish'),
});
defineScreenshot('drill-review-only', {
  data: { ...trialData, entitlement: { freeCallsUsed: 30 } },
  prepare: waitForChart,
});

defineScreenshot('drill-history', {
  data: {
    settings: { currentSourceId: 'eurusd', currentTimeframe: 'W', contextLen: 80 },
    entitlement: { unlocked: true },
  },
  prepare: callAndWait('Flat'),
});

const wtiCandleCount = findRealHistory('wti')?.candles.length;
defineScreenshot('drill-ended', {
  data: {
    calls: trialData.calls,
    settings: { currentSourceId: 'wti', currentTimeframe: 'W' },
    sets: [
      createDemoSet({
        sourceId: 'wti',
        timeframe: 'W',
        candleCount: wtiCandleCount,
        cursor: wtiCandleCount,
      }),
    ],
  },
  prepare: waitForChart,
});

defineScreenshot('drill-small-prices', {
  data: createFileData(
    'BINANCE_SHIBUSDT, 240 - exported from my second chart layout (3).csv',
    0.00001234,
    8,
  ),
  prepare: callAndWait('Flat'),
});
defineScreenshot('drill-large-prices', {
  data: createFileData('BTCJPY.csv', 1_234_567, 2),
  prepare: callAndWait('Flat'),
});

defineScreenshot('drill-unreadable', {
  data: trialData,
  setup: { storageFaults: { unreadablePrefix: SET_CANDLES_PREFIX } },
  prepare: (page) => page.getByRole('alert').click(),
});
