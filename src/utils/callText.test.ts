import { formatRunRatio } from './callText';

test.each([
  [1.996, 1, '1.9×'],
  [0.1, 0.3, '3.0×'],
  [1234.56, 1, '1234×'],
  [3, 0, 'No run down'],
  [0, 3, 'No run up'],
  [0, 0, 'No move'],
])('runs of %f up and %f down have the ratio %s', (runUp, runDown, expectedText) => {
  expect(formatRunRatio({ runUp, runDown })).toBe(expectedText);
});
