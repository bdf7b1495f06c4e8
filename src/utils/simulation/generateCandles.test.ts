import * as fc from 'fast-check';
import { TIMEFRAMES } from '../candle';
import { generateCandles } from './generateCandles';
import { INSTRUMENTS, PRESET_KEYS } from './instruments';
import { MARKET_KEYS } from './marketKeys';

const SEED = '0123456789abcdef0123456789abcdef';
const seedArbitrary = fc.stringMatching(/^[0-9a-f]{32}$/);

function assertOnSets(marketKeys, timeframes, assertSet) {
  fc.assert(
    fc.property(
      fc.constantFrom(...marketKeys),
      fc.constantFrom(...timeframes),
      seedArbitrary,
      (marketKey, timeframe, seed) => {
        assertSet({ ...generateCandles(marketKey, timeframe, seed), marketKey });
      },
    ),
    { numRuns: 50 },
  );
}

function listPrices(candles) {
  return candles.flatMap(({ o, h, l, c }) => [o, h, l, c]);
}

test('a set has 520 candles', () => {
  assertOnSets(MARKET_KEYS, TIMEFRAMES, ({ candles }) => expect(candles).toHaveLength(520));
});

test('the high and the low enclose the body, above 0', () => {
  assertOnSets(MARKET_KEYS, TIMEFRAMES, ({ candles }) => {
    const isValid = ({ o, h, l, c }) => h >= Math.max(o, c) && l <= Math.min(o, c) && l > 0;
    expect(candles.filter((candle) => !isValid(candle))).toEqual([]);
  });
});

test('every price is exact at priceDecimals', () => {
  assertOnSets(MARKET_KEYS, TIMEFRAMES, ({ candles, priceDecimals }) => {
    const isInexact = (price) => Number(price.toFixed(priceDecimals)) !== price;
    expect(listPrices(candles).filter(isInexact)).toEqual([]);
  });
});

test('every price is on the tick', () => {
  assertOnSets(PRESET_KEYS, TIMEFRAMES, ({ candles, marketKey }) => {
    const tickCounts = listPrices(candles).map(
      (price) => price * INSTRUMENTS[marketKey].ticksPerPoint,
    );
    expect(tickCounts.filter((count) => Math.abs(count - Math.round(count)) > 1e-6)).toEqual([]);
  });
});

test.each([
  ['nq', 1_000, 100_000],
  ['es', 600, 25_000],
  ['btc', 50, 500_000],
  ['spy', 80, 2_500],
  ['gc', 400, 10_000],
  ['random', 50, 1_000_000],
])('%s stays between %d and %d', (marketKey, minimumPrice, maximumPrice) => {
  assertOnSets([marketKey], TIMEFRAMES, ({ candles }) => {
    expect(Math.min(...listPrices(candles))).toBeGreaterThan(minimumPrice);
    expect(Math.max(...listPrices(candles))).toBeLessThan(maximumPrice);
  });
});

test('a weekly bar opens at the previous close', () => {
  assertOnSets(MARKET_KEYS, ['W'], ({ candles }) => {
    expect(candles.slice(1).map(({ o }) => o)).toEqual(candles.slice(0, -1).map(({ c }) => c));
  });
});

test('the same seed gives the same set', () => {
  fc.assert(
    fc.property(fc.constantFrom(...MARKET_KEYS), seedArbitrary, (marketKey, seed) => {
      expect(generateCandles(marketKey, 'D', seed)).toEqual(generateCandles(marketKey, 'D', seed));
    }),
    { numRuns: 20 },
  );
});

test('each digit of the seed changes the set', () => {
  const seeds = [...SEED].map((digit, index) =>
    [SEED.slice(0, index), (parseInt(digit, 16) ^ 1).toString(16), SEED.slice(index + 1)].join(''),
  );
  const firstCandles = [SEED, ...seeds].map((seed) =>
    JSON.stringify(generateCandles('nq', 'D', seed).candles[0]),
  );
  expect(new Set(firstCandles).size).toBe(33);
});

test('a seed of zeros gives a market that moves both ways', () => {
  const { candles } = generateCandles('nq', 'D', '0'.repeat(32));
  expect(candles.filter(({ o, c }) => c > o).length).toBeGreaterThan(200);
  expect(candles.filter(({ o, c }) => c < o).length).toBeGreaterThan(200);
});

test('sets start on different dates', () => {
  const startTimes = ['1', '2', '3', '4', '5'].map(
    (digit) => generateCandles('nq', 'D', digit.repeat(32)).candles[0].t,
  );
  expect(new Set(startTimes).size).toBe(5);
});
