import { createCandles, QUIET_ROWS } from '../../../test/priceActionFixtures';
import { findContextTags } from './contextTags';

const QUIET = [100, 102, 98, 100];
const RANGE_FROM_90_TO_110 = [[100, 110, 98, 100], [100, 102, 90, 100], QUIET, QUIET];

function findTags(rows, open, guess = 'flat') {
  return findContextTags(createCandles([...QUIET_ROWS, ...rows]), open, guess);
}

test.each([
  [101.01, ['premium']],
  [101, []],
  [99, []],
  [98.99, ['discount']],
])('an open of %d in a range from 90 to 110 has the tags %p', (open, expectedTags) => {
  expect(findTags(RANGE_FROM_90_TO_110, open)).toEqual(expectedTags);
});

test('a later high extends the range before it is a confirmed swing', () => {
  expect(findTags([...RANGE_FROM_90_TO_110, [100, 130, 100, 100]], 105)).toContain('discount');
});

test('without a swing on each side there is no premium or discount', () => {
  expect(findTags([[100, 110, 98, 100], QUIET, QUIET], 109)).toEqual([]);
});

describe.each([
  ['afterSweep', [...RANGE_FROM_90_TO_110, [100, 111, 100, 100]]],
  ['afterDisplacement', [[100, 106, 100, 106]]],
])('%s', (tag, rows) => {
  test('applies directly after the candle', () => {
    expect(findTags(rows, 100)).toContain(tag);
  });

  test('does not apply one candle later', () => {
    expect(findTags([...rows, QUIET], 100)).not.toContain(tag);
  });
});

describe('insideGap', () => {
  const GAP_FROM_102_TO_103 = [
    [100, 104, 100, 104],
    [104, 105, 103, 104],
  ];

  test.each([
    [103, true],
    [103.01, false],
  ])('for an open of %d is %p', (open, expectedResult) => {
    expect(findTags(GAP_FROM_102_TO_103, open).includes('insideGap')).toBe(expectedResult);
  });

  test('does not apply in a filled gap', () => {
    expect(findTags([...GAP_FROM_102_TO_103, QUIET], 102.5)).not.toContain('insideGap');
  });
});

test.each([
  ['bull', 101, ['withLastCandle']],
  ['bear', 99, ['withLastCandle']],
  ['bear', 101, ['againstLastCandle']],
  ['flat', 101, []],
  ['bull', 100, []],
])('a %s guess after a candle from 100 to %d has the tags %p', (guess, close, expectedTags) => {
  expect(findTags([[100, 102, 98, close]], close, guess)).toEqual(expectedTags);
});
