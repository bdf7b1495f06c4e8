import { describeMostCommonMiss } from './scoreText';

test('the most common miss is named from the fifth wrong call', () => {
  expect(
    describeMostCommonMiss([
      [9, 1, 0],
      [0, 0, 4],
      [0, 0, 0],
    ]),
  ).toBe('You most often call Flat when the candle expands bearish.');
});

test('the most common miss is not named at four wrong calls', () => {
  expect(
    describeMostCommonMiss([
      [9, 0, 0],
      [0, 0, 4],
      [0, 0, 0],
    ]),
  ).toMatch(/after 5 wrong calls. You have 4 so far/);
});

test('a tie goes to the first cell in bull, flat, bear order', () => {
  expect(
    describeMostCommonMiss([
      [0, 2, 2],
      [2, 0, 2],
      [2, 2, 0],
    ]),
  ).toBe('You most often call Expand bullish when the candle is flat.');
});
