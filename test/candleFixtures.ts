import * as fc from 'fast-check';
import { createDailyCandles, createDemoSet, type DemoData } from '../dev/demoData';

export const BULL_PRICES = { o: 100, h: 106, l: 97, c: 101 };
export const FLAT_PRICES = { o: 100, h: 104, l: 97, c: 103 };
export const BEAR_PRICES = { o: 100, h: 101, l: 94, c: 100.5 };

/** Stores a Nasdaq-100 daily set in which every candle has `prices`. */
export function createUniformSetData(prices: typeof BULL_PRICES, setFields = {}): DemoData {
  return {
    sets: [
      createDemoSet(
        setFields,
        createDailyCandles(520, () => prices),
      ),
    ],
  };
}

const tickCountArbitrary = fc.integer({ min: 0, max: 2000 });

/** Valid prices, in whole cents, of a candle that opens at `openInCents`. */
export function createPricesArbitrary(openInCents: number) {
  return fc
    .tuple(tickCountArbitrary, tickCountArbitrary, tickCountArbitrary)
    .map(([runUp, runDown, closeOffset]) => ({
      o: openInCents / 100,
      h: (openInCents + runUp) / 100,
      l: (openInCents - runDown) / 100,
      c: (openInCents - runDown + (closeOffset % (runUp + runDown + 1))) / 100,
    }));
}

export const pricesArbitrary = fc.integer({ min: 9000, max: 11_000 }).chain(createPricesArbitrary);

export function createCandlesArbitrary(minLength: number, maxLength: number) {
  return fc
    .array(pricesArbitrary, { minLength, maxLength, size: 'max' })
    .map((prices) => createDailyCandles(prices.length, (index) => prices[index]));
}
