import { createCandles, QUIET_ROWS, reflectRows } from '../../../test/priceActionFixtures';
import { describeCandleFact } from './candleFact';

const QUIET = [100, 102, 98, 100];
const SWING_AT_104 = [[100, 104, 100, 100], QUIET, QUIET];
const GAP_FROM_102_TO_103 = [
  [100, 104, 100, 104],
  [104, 105, 103, 104],
];
const BLOCK_FROM_97_TO_101 = [...SWING_AT_104, [100, 101, 97, 98], [98, 105, 98, 105]];

function describeLastRow(rows) {
  const candles = createCandles([...QUIET_ROWS, ...rows]);
  return describeCandleFact(candles.slice(0, -1), candles.at(-1));
}

describe.each([
  [
    'Swept the previous high, then closed back below it.',
    'Swept the previous low, then closed back above it.',
    [...SWING_AT_104, [100, 105, 100, 103]],
  ],
  [
    'Displaced upward with a large body.',
    'Displaced downward with a large body.',
    [[100, 106, 100, 106]],
  ],
  [
    'Took out the previous high and closed above it.',
    'Took out the previous low and closed below it.',
    [...SWING_AT_104, [101, 105, 100, 105]],
  ],
  [
    'Left a bullish fair value gap below it.',
    'Left a bearish fair value gap above it.',
    GAP_FROM_102_TO_103,
  ],
  [
    'Filled a bullish fair value gap.',
    'Filled a bearish fair value gap.',
    [...GAP_FROM_102_TO_103, [104, 104, 102, 103]],
  ],
  [
    'Traded down into a bullish fair value gap.',
    'Traded up into a bearish fair value gap.',
    [...GAP_FROM_102_TO_103, [104, 104, 102.5, 103]],
  ],
  [
    'Traded down into a bullish order block.',
    'Traded up into a bearish order block.',
    [...BLOCK_FROM_97_TO_101, [105, 105, 100, 103]],
  ],
  [
    'Closed below a bullish order block.',
    'Closed above a bearish order block.',
    [...BLOCK_FROM_97_TO_101, [100, 100, 96, 96]],
  ],
])('%s', (expectedFact, expectedReflectedFact, rows) => {
  test('describes its candle', () => {
    expect(describeLastRow(rows)).toBe(expectedFact);
  });

  test('has a counterpart for the reflected candle', () => {
    expect(describeLastRow(reflectRows(rows))).toBe(expectedReflectedFact);
  });
});

test('a candle that only touches a swing has no fact', () => {
  expect(describeLastRow([...SWING_AT_104, [100, 104, 100, 103]])).toBeUndefined();
});

test('a sweep takes priority over a displacement', () => {
  expect(describeLastRow([...SWING_AT_104, [103, 105, 95, 95]])).toMatch(/^Swept/);
});
