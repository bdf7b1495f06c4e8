import * as fc from 'fast-check';
import { createDailyCandles } from '../../../dev/demoData';
import { BULL_PRICES, createCandlesArbitrary, pricesArbitrary } from '../../../test/candleFixtures';
import { buildCandlePaths, computeCandleWidths } from './candlePaths';
import { computeChartFrame } from './chartFrame';
import { computeDateTicks, DATE_LABEL_WIDTH } from './dateTicks';
import { computePriceRange, extendPriceRange } from './priceScale';
import { computePriceTicks } from './priceTicks';

const candlesArbitrary = createCandlesArbitrary(26, 80);

function createGeometry(candles, height = 400) {
  const priceRange = computePriceRange(candles, candles.at(-1).c, 2);
  const frame = computeChartFrame({
    size: { width: 390, height },
    candleCount: candles.length,
    priceRange,
    priceDecimals: 2,
    hasDateAxis: true,
  });
  return { frame, scale: { ...priceRange, height: frame.plotHeight } };
}

function listDifferences(values) {
  return values.slice(1).map((value, index) => Math.abs(value - values[index]));
}

test('the price range leaves at least an eighth of its span on both sides of the open', () => {
  fc.assert(
    fc.property(candlesArbitrary, fc.integer({ min: -500, max: 500 }), (candles, open) => {
      const { minimum, maximum } = computePriceRange(candles, open, 2);
      expect(Math.min(maximum - open, open - minimum)).toBeGreaterThan((maximum - minimum) / 8);
    }),
  );
});

test('a constant series has a valid range', () => {
  const { minimum, maximum } = computePriceRange(
    createDailyCandles(26, () => ({ o: 5, h: 5, l: 5, c: 5 })),
    5,
    2,
  );
  expect(maximum).toBeGreaterThan(minimum);
});

test('the range changes only if the revealed candle does not fit, and then contains it', () => {
  const range = { minimum: 90, maximum: 110 };
  fc.assert(
    fc.property(pricesArbitrary, (candle) => {
      const extendedRange = extendPriceRange(range, candle);
      expect(extendedRange === range).toBe(candle.l >= range.minimum && candle.h <= range.maximum);
      expect(extendedRange.minimum <= candle.l && candle.h <= extendedRange.maximum).toBe(true);
    }),
  );
});

test('price ticks are at least 30 points apart', () => {
  fc.assert(
    fc.property(candlesArbitrary, fc.integer({ min: 120, max: 900 }), (candles, height) => {
      const ticks = computePriceTicks(createGeometry(candles, height).scale, 2);
      expect(Math.min(...listDifferences(ticks.map(({ y }) => y)))).toBeGreaterThanOrEqual(30);
    }),
  );
});

test('price ticks are never finer than the price precision', () => {
  const ticks = computePriceTicks({ minimum: 4.975, maximum: 5.025, height: 800 }, 2);
  expect(ticks.map(({ label }) => label)).toEqual(['4.98', '4.99', '5.00', '5.01', '5.02']);
});

test('the body and the wick have the same width parity', () => {
  fc.assert(
    fc.property(
      fc.double({ min: 1.5, max: 30, noNaN: true }),
      fc.constantFrom(1, 2, 2.625, 3),
      (spacing, pixelRatio) => {
        const { wickWidth, bodyWidth } = computeCandleWidths(spacing, pixelRatio);
        expect((bodyWidth - wickWidth) % 2).toBe(0);
      },
    ),
  );
});

test('candle paths have a wick and a body for each candle, on whole device pixels', () => {
  fc.assert(
    fc.property(candlesArbitrary, (candles) => {
      const { frame, scale } = createGeometry(candles);
      const { bullPath, bearPath } = buildCandlePaths(candles, frame, scale, 2.625);
      expect((bullPath + bearPath).match(/M/g)).toHaveLength(2 * candles.length);
      expect(bullPath + bearPath).not.toContain('.');
    }),
  );
});

test.each(['D', 'H4'])('date labels on %s do not overlap', (timeframe) => {
  const candles = createDailyCandles(80, () => BULL_PRICES);
  const ticks = computeDateTicks(candles, createGeometry(candles).frame, timeframe, true);
  expect(ticks.length).toBeGreaterThan(1);
  expect(Math.min(...listDifferences(ticks.map(({ x }) => x)))).toBeGreaterThanOrEqual(
    DATE_LABEL_WIDTH,
  );
});

test.each([
  [true, ['Feb 2000', 'Mar 2000']],
  [false, ['Feb', 'Mar']],
])('with showsYear %s, the date labels are %j', (showsYear, expectedLabels) => {
  const candles = createDailyCandles(80, () => BULL_PRICES);
  const ticks = computeDateTicks(candles, createGeometry(candles).frame, 'D', showsYear);
  expect(ticks.map(({ label }) => label)).toEqual(expectedLabels);
});
