import type { Page } from '@playwright/test';
import type { Timeframe } from '../../src/utils/candle';
import { LOOKBACK_CANDLE_COUNT } from '../../src/utils/candleSet';
import { describeCandleFact } from '../../src/utils/priceAction/candleFact';
import { OVERLAY_KINDS, type Settings } from '../../src/utils/settings';
import { generateCandles } from '../../src/utils/simulation/generateCandles';
import { pressButton } from '../browser/previewPage';
import { createDemoSet, type DemoData } from '../demoData';
import { defineScreenshot } from './defineScreenshot';

const EVERY_OVERLAY: Partial<Settings> = {
  overlayMode: 'always',
  overlayKinds: [...OVERLAY_KINDS],
};

/** A simulated set whose hidden candle sweeps a level, which gives the longest factual line. */
function createSweepData(timeframe: Timeframe, settings: Partial<Settings>): DemoData {
  const { candles } = generateCandles('nq', timeframe, 'c0ffee00c0ffee00c0ffee00c0ffee00');
  const cursor = candles.findIndex(
    (candle, index) =>
      index >= LOOKBACK_CANDLE_COUNT &&
      describeCandleFact(candles.slice(index - LOOKBACK_CANDLE_COUNT, index), candle)?.startsWith(
        'Swept the previous high',
      ),
  );
  return {
    sets: [createDemoSet({ timeframe, cursor }, candles)],
    settings: { currentTimeframe: timeframe, ...settings },
  };
}

async function waitForLabels(page: Page): Promise<void> {
  await page.getByTestId('overlay-label').first().waitFor();
}

async function revealCandle(page: Page): Promise<void> {
  await pressButton(page, 'Flat');
  await waitForLabels(page);
}

/** Holds the pointer down at `widthFraction` of the chart's width. */
function holdCrosshair(widthFraction: number): (page: Page) => Promise<void> {
  return async (page) => {
    await page.mouse.up();
    const chart = page.getByTestId('candle-chart');
    const { width, height } = await chart.evaluate((element) => element.getBoundingClientRect());
    await chart.hover({ position: { x: width * widthFraction, y: height / 2 } });
    await page.mouse.down();
    await page.getByTestId('crosshair-readout').waitFor();
  };
}

defineScreenshot('overlays-sheet', {
  prepare: (page) => pressButton(page, 'Overlays'),
});
defineScreenshot('overlays-default', { data: createSweepData('D', {}), prepare: revealCandle });
defineScreenshot('overlays-all-daily', {
  data: createSweepData('D', { ...EVERY_OVERLAY, contextLen: 80 }),
  prepare: revealCandle,
});
defineScreenshot('overlays-all-4h', {
  data: createSweepData('H4', { ...EVERY_OVERLAY, contextLen: 26 }),
  prepare: waitForLabels,
});
defineScreenshot('overlays-all-weekly', {
  data: { settings: { ...EVERY_OVERLAY, currentSourceId: 'eurusd', currentTimeframe: 'W' } },
  prepare: waitForLabels,
});
defineScreenshot('crosshair-candle', {
  data: createSweepData('H4', {}),
  prepare: holdCrosshair(0.3),
  isTransient: true,
});
defineScreenshot('crosshair-hidden-slot', { prepare: holdCrosshair(0.9), isTransient: true });
