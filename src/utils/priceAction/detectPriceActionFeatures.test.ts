import * as fc from 'fast-check';
import {
  createCandles,
  createWalkArbitrary,
  QUIET_ROWS,
  reflectRows,
} from '../../../test/priceActionFixtures';
import { detectPriceActionFeatures, getCachedFeatures } from './detectPriceActionFeatures';

/** The first of `rows` has index 14, and the ATR before it is 4. */
function detectUp(kind, ...rows) {
  return detectPriceActionFeatures(createCandles([...QUIET_ROWS, ...rows])).filter(
    (feature) => feature.kind === kind && feature.direction === 'up',
  );
}

const QUIET = [100, 102, 98, 100];
const SWING_AT_104 = [[100, 104, 100, 100], QUIET, QUIET];

describe('fair value gap', () => {
  const MIDDLE = [100, 104, 100, 104];
  const GAP_ROWS = [MIDDLE, [104, 105, 103, 104]];

  test('exists at a height of exactly 0.25 ATR', () => {
    expect(detectUp('fairValueGap', ...GAP_ROWS)).toMatchObject([
      { originIndex: 14, confirmedIndex: 15, bottomPrice: 102, topPrice: 103, endIndex: null },
    ]);
  });

  test('does not exist at a smaller height', () => {
    expect(detectUp('fairValueGap', MIDDLE, [104, 105, 102.99, 104])).toEqual([]);
  });

  test('does not exist unless the middle candle closed up', () => {
    expect(detectUp('fairValueGap', [104, 104, 100, 104], [104, 105, 103, 104])).toEqual([]);
  });

  test.each([
    [102, 16],
    [102.01, null],
  ])('with a later low of %d has the end index %p', (low, endIndex) => {
    const gaps = detectUp('fairValueGap', ...GAP_ROWS, [104, 104, low, 103]);
    expect(gaps).toMatchObject([{ endIndex }]);
  });

  test('exactly on the threshold exists at every decimal scale', () => {
    for (let divisor = 10; divisor <= 1e6; divisor *= 10) {
      const rows = [...QUIET_ROWS, ...GAP_ROWS].map((row) => row.map((price) => price / divisor));
      const kinds = detectPriceActionFeatures(createCandles(rows)).map(({ kind }) => kind);
      expect(kinds).toContain('fairValueGap');
    }
  });
});

describe('swing high', () => {
  test('is confirmed two candles later', () => {
    expect(detectUp('swing', ...SWING_AT_104)).toMatchObject([
      { originIndex: 14, confirmedIndex: 16, topPrice: 104, bottomPrice: 104, endIndex: null },
    ]);
  });

  test('is unknown one candle later', () => {
    expect(detectUp('swing', ...SWING_AT_104.slice(0, 2))).toEqual([]);
  });

  test('is the first of two adjacent equal highs', () => {
    expect(detectUp('swing', SWING_AT_104[0], ...SWING_AT_104)).toMatchObject([
      { originIndex: 14 },
    ]);
  });

  test('does not exist below the second high after it', () => {
    expect(detectUp('swing', SWING_AT_104[0], QUIET, [100, 104.01, 100, 100])).toEqual([]);
  });
});

describe('resting liquidity', () => {
  test.each([
    [104, null],
    [104.01, 17],
  ])('with a later high of %d has the end index %p', (high, endIndex) => {
    expect(detectUp('swing', ...SWING_AT_104, [100, high, 100, 100])).toMatchObject([{ endIndex }]);
  });

  test.each([
    [103.6, 14],
    [103.59, null],
  ])('with a second swing at %d has the equal swing %p', (high, relatedSwingIndex) => {
    const secondSwing = [[100, high, high - 4, 100], QUIET, QUIET];
    const swings = detectUp('swing', ...SWING_AT_104, ...secondSwing);
    expect(swings[1]).toMatchObject({ originIndex: 17, relatedSwingIndex });
  });
});

describe('sweep', () => {
  test('opens at the level, trades above it and closes below it', () => {
    expect(detectUp('sweep', ...SWING_AT_104, [104, 105, 100, 103])).toMatchObject([
      { originIndex: 17, confirmedIndex: 17, bottomPrice: 104, topPrice: 105 },
    ]);
  });

  test.each([
    ['opens above', [104.01, 105, 100, 103]],
    ['only touches', [100, 104, 100, 103]],
    ['closes at', [100, 105, 100, 104]],
  ])('does not exist if the candle %s the level', (_description, row) => {
    expect(detectUp('sweep', ...SWING_AT_104, row)).toEqual([]);
  });

  test('of one level happens once', () => {
    const sweeps = detectUp('sweep', ...SWING_AT_104, [100, 105, 100, 103], [103, 105, 100, 103]);
    expect(sweeps).toHaveLength(1);
  });
});

describe('displacement', () => {
  test('has a body of 1.5 ATR and 60% of the range', () => {
    expect(detectUp('displacement', [100, 108, 98, 106])).toMatchObject([
      { originIndex: 14, confirmedIndex: 14, bottomPrice: 100, topPrice: 106 },
    ]);
  });

  test.each([
    ['a smaller body', [100, 106, 100, 105.99]],
    ['a longer wick', [100, 108.01, 98, 106]],
  ])('does not exist with %s', (_description, row) => {
    expect(detectUp('displacement', row)).toEqual([]);
  });

  test('does not exist before the ATR has 14 candles', () => {
    const candles = createCandles([...QUIET_ROWS.slice(1), [100, 120, 100, 120]]);
    expect(detectPriceActionFeatures(candles).map(({ kind }) => kind)).not.toContain(
      'displacement',
    );
  });
});

describe('order block', () => {
  const DOWN_CLOSE = [100, 101, 97, 98];
  const BREAK = [98, 105, 98, 105];
  const DISPLACEMENT_TO_104 = [98, 104, 98, 104];

  function detectBlocks(...rows) {
    return detectUp('orderBlock', ...SWING_AT_104, DOWN_CLOSE, ...rows);
  }

  test('is the last down-closing candle before a displacement that breaks a swing', () => {
    expect(detectBlocks(BREAK)).toMatchObject([
      { originIndex: 17, confirmedIndex: 18, bottomPrice: 97, topPrice: 101, endIndex: null },
    ]);
  });

  test('is confirmed by a later close of the same leg', () => {
    expect(detectBlocks(DISPLACEMENT_TO_104, [104, 105, 104, 105])).toMatchObject([
      { originIndex: 17, confirmedIndex: 19 },
    ]);
  });

  test.each([
    ['closes at the swing', [DISPLACEMENT_TO_104]],
    ['has no displacement', [QUIET, [101, 105, 101, 105]]],
    ['ends before the break', [DISPLACEMENT_TO_104, [104, 104, 103, 103], [103, 105, 103, 105]]],
  ])('does not exist if the leg %s', (_description, rows) => {
    expect(detectBlocks(...rows)).toEqual([]);
  });

  test.each([
    [10, 1],
    [11, 0],
  ])('%i candles before the displacement gives %i blocks', (distance, expectedCount) => {
    expect(detectBlocks(...Array(distance - 1).fill(QUIET), BREAK)).toHaveLength(expectedCount);
  });

  test.each([
    [97, null],
    [96.99, 19],
  ])('with a later close of %d has the end index %p', (close, endIndex) => {
    expect(detectBlocks(BREAK, [105, 105, 90, close])).toMatchObject([{ endIndex }]);
  });
});

describe('on any series', () => {
  const walkArbitrary = createWalkArbitrary(0, 90);

  test('a prefix has exactly the features confirmed within it, with the same origin and bounds', () => {
    const detectedKinds = new Set();
    fc.assert(
      fc.property(walkArbitrary, fc.nat(90), (candles, prefixLength) => {
        const expectedFeatures = detectPriceActionFeatures(candles)
          .filter(({ confirmedIndex }) => confirmedIndex < prefixLength)
          .map((feature) =>
            feature.endIndex >= prefixLength ? { ...feature, endIndex: null } : feature,
          );
        expect(detectPriceActionFeatures(candles.slice(0, prefixLength))).toEqual(expectedFeatures);
        expectedFeatures.forEach(({ kind }) => detectedKinds.add(kind));
      }),
      { numRuns: 400 },
    );
    expect(detectedKinds.size).toBe(7);
  });

  test('bearish features mirror bullish ones', () => {
    const listFeatures = (rows, direction) =>
      detectPriceActionFeatures(createCandles(rows)).filter(
        (feature) => feature.direction === direction,
      );
    fc.assert(
      fc.property(walkArbitrary, (candles) => {
        const rows = candles.map(({ o, h, l, c }) => [o, h, l, c]);
        const expectedFeatures = listFeatures(rows, 'up').map((feature) => ({
          ...feature,
          direction: 'down',
          topPrice: 200 - feature.bottomPrice,
          bottomPrice: 200 - feature.topPrice,
        }));
        expect(listFeatures(reflectRows(rows), 'down')).toEqual(expectedFeatures);
      }),
    );
  });

  test('a feature ends at the first later candle that meets its rule', () => {
    const END_RULES = {
      fairValueGap: (candle, gap) => candle.l <= gap.bottomPrice,
      swing: (candle, swing) => candle.h > swing.topPrice,
      orderBlock: (candle, block) => candle.c < block.bottomPrice,
    };
    fc.assert(
      fc.property(walkArbitrary, (candles) => {
        for (const feature of detectPriceActionFeatures(candles)) {
          if (feature.direction !== 'up' || !(feature.kind in END_RULES)) continue;
          const expectedIndex = candles.findIndex(
            (candle, index) =>
              index > feature.confirmedIndex && END_RULES[feature.kind](candle, feature),
          );
          expect(feature.endIndex ?? -1).toBe(expectedIndex);
        }
      }),
    );
  });
});

test('one candle window is detected once', () => {
  const candles = createCandles(QUIET_ROWS);
  expect(getCachedFeatures(candles)).toBe(getCachedFeatures(candles));
});
